import { createPatternFromCommands } from '@tambour/pattern';
import {
  createSquare,
  formatBytes,
  normalizeListing,
  RED,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { writeDesign } from '../writeDesign';

const readHeader = (bytes) => String.fromCharCode(...bytes.subarray(0, 512));

test('writes the expected header', () => {
  const lines =
    'LA:Rose            \rST:     15\rCO:  1\r+X:  150\r-X:  150\r+Y:   30\r-Y:   30\r' +
    'AX:+  140\rAY:-   30\rMX:+    0\rMY:+    0\rPD:******\r\x1A';
  expect(readHeader(writeDesign(TWO_BLOCK_PATTERN, 'dst'))).toBe(lines.padEnd(512));
});

test('writes the expected records', () => {
  expect(formatBytes(writeDesign(TWO_BLOCK_PATTERN, 'dst').subarray(512))).toBe(
    normalizeListing(`
      14 62 8B  14 62 8B  00 00 03  09 04 07
      00 00 83  00 00 83  00 00 83  A0 50 83  00 00 03    // trim
      00 00 C3  59 04 87  59 04 87  00 00 03  AA 50 03    // color change
      00 00 F3  1A
    `),
  );
});

test('+Y is the extent above the origin', () => {
  const pattern = createPatternFromCommands(createSquare(20, -70), [RED]);
  const header = readHeader(writeDesign(pattern, 'dst', { isCentered: false }));
  expect(header).toContain('+X:  120\r-X:    0\r+Y:   70\r-Y:   30\r');
});

test.each([
  ['Größe', 'Grosse          '],
  ['刺繍ミシン', '                '],
  ['A name of more than 16 bytes', 'A name of more t'],
  ['a\rST:9\x1A', 'a ST:9          '],
])('the name %j takes exactly 16 printable bytes', (name, expectedLabel) => {
  const pattern = createPatternFromCommands(createSquare(), [RED], { name });
  expect(readHeader(writeDesign(pattern, 'dst')).slice(0, 23)).toBe(`LA:${expectedLabel}\rST:`);
});

test.each([
  [{}, 'LA:Tulip '],
  [{ name: '刺繍' }, 'LA:Tulip '],
  [{ name: 'Rose' }, 'LA:Rose  '],
])('defaultName applies only when metadata %j gives no label', (metadata, expectedStart) => {
  const pattern = createPatternFromCommands(createSquare(), [RED], metadata);
  const header = readHeader(writeDesign(pattern, 'dst', { defaultName: 'Tulip' }));
  expect(header.slice(0, 9)).toBe(expectedStart);
});
