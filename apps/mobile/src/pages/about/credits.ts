import { THREAD_DATA_SOURCES } from '@tambour/threads';

export interface Credit {
  name: string;
  usage: string;
  url: string;
  license?: string;
}

interface CreditGroup {
  title: string;
  note?: string;
  credits: readonly Credit[];
}

export const CREDIT_GROUPS: readonly CreditGroup[] = [
  {
    title: 'Thread charts',
    note: 'Chart colors are approximate. Hold the spool against your fabric before you sew.',
    credits: THREAD_DATA_SOURCES,
  },
  {
    title: 'Hoops and machines',
    note: "Your machine's manual has the last word. Brand names belong to their owners, who are not connected with Tambour.",
    credits: [
      {
        name: 'OpenStitch',
        usage: "Makers' figures",
        url: 'https://github.com/cristianonescu/OpenStitch',
      },
      {
        name: 'needleworks',
        usage: "Makers' figures",
        url: 'https://github.com/4gables/needleworks',
      },
    ],
  },
  {
    title: 'Fonts and icons',
    credits: [
      {
        name: 'The Fraunces Project Authors',
        usage: 'The Fraunces typeface',
        license: 'SIL Open Font License',
        url: 'https://github.com/undercasetype/Fraunces',
      },
      {
        name: 'The Inter Project Authors',
        usage: 'The Inter typeface',
        license: 'SIL Open Font License',
        url: 'https://github.com/rsms/inter',
      },
      { name: 'Lucide contributors', usage: 'Icons', license: 'ISC', url: 'https://lucide.dev' },
    ],
  },
];
