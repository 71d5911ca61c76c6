import { createPatternFromCommands } from '@tambour/pattern';
import {
  BLUE,
  createSquare,
  formatBytes,
  normalizeListing,
  readInt32Values,
  RED,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { readDesign } from '../../reading/readDesign';
import { writeDesign } from '../writeDesign';

const writePecBlock = (pattern) => formatBytes(writeDesign(pattern, 'pec').subarray(8));

/** The object of `TWO_BLOCK_PATTERN`, with the color value of each block. */
const listObjectBytes = (red, blue) => `
  01 00  FF FF 00 00  07 00  43 45 6D 62 4F 6E 65                            // CEmbOne
  52 03 CA 03 7E 04 06 04  52 03 CA 03 7E 04 06 04                           // bounds on the page
  00 00 80 3F  00 00 00 00  00 00 00 00  00 00 80 3F  00 80 54 44  00 C0 80 44
  01 00  00 00  00 00  2C 01  3C 00  00 00 00 00 00 00 00 00  05 00
  FF FF 00 00  07 00  43 53 65 77 53 65 67                                   // CSewSeg
  00 00  ${red} 00  02 00  00 00 C4 FF  64 00 C4 FF  03 80
  01 00  ${red} 00  02 00  64 00 C4 FF  64 00 D8 FF  03 80                   // travel
  00 00  ${red} 00  01 00  64 00 D8 FF  03 80
  01 00  ${blue} 00  02 00  64 00 D8 FF  2C 01 EC FF  03 80                  // travel
  00 00  ${blue} 00  02 00  2C 01 EC FF  22 01 00 00
  02 00  00 00 ${red} 00  03 00 ${blue} 00                                   // first segments
`;

test('writes the expected bytes of version 1', () => {
  expect(formatBytes(writeDesign(TWO_BLOCK_PATTERN, 'pes'))).toBe(
    normalizeListing(`
      23 50 45 53 30 30 30 31  C0 00 00 00  01 00  01 00
      ${listObjectBytes('05', '02')}
      00 00 00 00
      ${writePecBlock(TWO_BLOCK_PATTERN)}
    `),
  );
});

test('writes the expected bytes of version 6', () => {
  const threads = [{ ...RED, code: '7', name: 'Ré', brand: 'B' }, BLUE];
  const bytes = writeDesign({ ...TWO_BLOCK_PATTERN, threads }, 'pes', { pesVersion: 6 });
  expect(formatBytes(bytes)).toBe(
    normalizeListing(`
      23 50 45 53 30 30 36 30  3E 01 00 00  01 00  30 32
      04 52 6F 73 65  00  00  00  00                            // metadata
      00 00  00 00  64 00  64 00                                // hoop
      00 00  C8 00  C8 00  64 00  64 00  64 00
      07 00  13 00  01 00  01 00  00 00  64 00  01 00  00 00  00
      00 00 80 3F  00 00 00 00  00 00 00 00  00 00 80 3F  00 00 00 00  00 00 00 00
      00 00  00 00  00 00  02 00
      01 37  ED 17 1F 00  0A 00 00 00  02 52 E9  01 42  00      // threads
      00     0A 55 A3 00  0A 00 00 00  00        00     00
      ${listObjectBytes('00', '01')}
      00 00 00 00 00 00 00 00  00 00 00 00 00 00 00 00  00 00 00 00 01 00 00 00
      ${writePecBlock(TWO_BLOCK_PATTERN)}
      01 05 02  ${'20 '.repeat(125)}  ${'00 '.repeat(288)}      // color trailer
      ED 17 1F  0A 55 A3  00 00
    `),
  );
});

test.each(['Größe', '刺繍ミシン', 'a\r\n\0b', 'x'.repeat(300)])(
  'the name %j changes only the label of a version 1 file',
  (name) => {
    const [expected, actual] = ['abc', name].map((text) => {
      const bytes = writeDesign(
        createPatternFromCommands(createSquare(), [RED], { name: text }),
        'pes',
      );
      const [pecOffset] = readInt32Values(bytes, 8, 1);
      return bytes.fill(0, pecOffset + 3, pecOffset + 19);
    });
    expect(actual).toEqual(expected);
  },
);

test('version 6 keeps Western text and thread details', () => {
  const metadata = { name: 'Größe', author: 'Zoë', comments: '£5 © 2026' };
  const thread = { ...RED, hex: '#123456', brand: 'Madeira', code: '0010', name: 'Crème' };
  const pattern = createPatternFromCommands(createSquare(), [thread], metadata);
  const result = readDesign(writeDesign(pattern, 'pes', { pesVersion: 6 }), 'square.pes');
  expect(result.pattern).toMatchObject({ metadata, threads: [thread] });
});

test('version 6 cuts text at 254 bytes', () => {
  const pattern = createPatternFromCommands(createSquare(), [RED], { comments: 'é'.repeat(300) });
  const result = readDesign(writeDesign(pattern, 'pes', { pesVersion: 6 }), 'square.pes');
  expect(result.pattern.metadata.comments).toBe('é'.repeat(254));
});

test('a run above 65,535 points continues in a second segment', () => {
  const commands = Array.from({ length: 65_537 }, (_, index) => [(index % 2) * 10, 0]);
  const bytes = writeDesign(createPatternFromCommands(commands, [RED]), 'pes');
  const secondSegmentOffset = 110 + 65_535 * 4;
  expect(formatBytes(bytes.subarray(89, 91))).toBe('02 00');
  expect(formatBytes(bytes.subarray(104, 110))).toBe('00 00 05 00 FF FF');
  expect(formatBytes(bytes.subarray(secondSegmentOffset, secondSegmentOffset + 16))).toBe(
    '03 80 00 00 05 00 02 00 0A 00 00 00 00 00 00 00',
  );
});
