interface ThreadDataSource {
  name: string;
  url: string;
  license: string;
  /** What the charts take from this source. */
  usage: string;
}

/** The public lists from which the charts were compiled. Keep docs/data-sources.md in step. */
export const THREAD_DATA_SOURCES: readonly ThreadDataSource[] = [
  {
    name: 'Ink/Stitch contributors',
    url: 'https://github.com/inkstitch/inkstitch',
    license: 'GPL-3.0-or-later',
    usage: '64 thread charts',
  },
  {
    name: 'Stephen Allewell and KDE',
    url: 'https://github.com/KDE/kxstitch',
    license: 'GPL-2.0-or-later',
    usage: 'The DMC and Anchor charts',
  },
  {
    name: 'Embroiderly',
    url: 'https://github.com/embroidery-space/embroiderly',
    license: 'GPL-3.0',
    usage: 'The Madeira Mouliné chart',
  },
  {
    name: 'The Embroidermodder Team',
    url: 'https://github.com/Embroidermodder/libembroidery',
    license: 'zlib',
    usage: 'Checks and corrections',
  },
  {
    name: 'Lee Symes',
    url: 'https://github.com/software-opal/thread-colors',
    license: 'No license stated',
    usage: 'Checks, and some codes of three charts',
  },
];
