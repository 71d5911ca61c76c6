import { createPatternFromCommands, getSizeMm } from '@tambour/pattern';
import {
  BLUE,
  createSquare,
  formatBytes,
  normalizeListing,
  RED,
  TWO_BLOCK_PATTERN,
} from '../../../../../dev/fixtures/writerFixtures';
import { readDesign } from '../../reading/readDesign';
import { writeDesign } from '../writeDesign';

const PRODUCER = `00 38 ${formatBytes(Buffer.from('Produced by     Software Ltd', 'utf16le').swap16())}`;

/** The records of a one-block design, without the byte that closes the color section. */
function writeRecords(commands) {
  const bytes = writeDesign(createPatternFromCommands(commands, [RED]), 'vp3');
  return formatBytes(bytes.subarray(0, -1)).split('0A F6 00 ')[1];
}

test('writes the expected bytes', () => {
  const threads = [{ ...RED, code: '7', name: 'Ré', brand: 'B' }, BLUE];
  expect(formatBytes(writeDesign({ ...TWO_BLOCK_PATTERN, threads }, 'vp3'))).toBe(
    normalizeListing(`
      25 76 73 6D 25 00  ${PRODUCER}
      00 02 00  00 00 01 18  00 00                          // file section
      00 00 3A 98  00 00 0B B8  FF FF C5 68  FF FF F4 48    // right, top, left, bottom
      00 00 00 05  00 02  0C  00 01
      00 03 00  00 00 00 F6                                 // design section
      00 00 00 00  00 00 00 00  00 00 00                    // center
      FF FF C5 68  00 00 3A 98  FF FF F4 48  00 00 0B B8  00 00 75 30  00 00 17 70
      00 00  64 64  00 00 10 00  00 00 00 00  00 00 00 00  00 00 10 00
      78 78 50 50 01 00  ${PRODUCER}  00 02
      00 05 00  00 00 00 3E  FF FF C5 68  00 00 0B B8       // color section, start
      01 00  ED 17 1F  00 00 00  05 28  00 01 37  00 03 52 C3 A9  00 01 42
      00 00 27 10  FF FF F8 30                              // end minus start
      00 01 00  00 00 00 11  0A F6 00
      00 00  64 00  80 03  80 01 00 00 00 14 80 02  00
      00 05 00  00 00 00 31  00 00 3A 98  FF FF FC 18       // color section, start
      01 00  0A 55 A3  00 00 00  05 28  00 00  00 00  00 00
      FF FF FC 18  FF FF F8 30                              // end minus start
      00 01 00  00 00 00 09  0A F6 00
      00 00  F6 14  80 03  00
    `),
  );
});

test('writes a trim inside a block', () => {
  expect(writeRecords([[0, 0], 'trim', ['jump', 20, 0], [20, 0], [25, 0]])).toBe(
    '00 00 80 03 80 01 00 14 00 00 80 02 05 00 80 03',
  );
});

test('ends untrimmed travel with a zero-length stitch', () => {
  expect(
    writeRecords([
      [0, 0],
      ['jump', 20, 0],
      [20, 0],
    ]),
  ).toBe('00 00 80 01 00 14 00 00 80 02 00 00 80 03');
});

test('keeps a zero-length stitch that follows a long stitch', () => {
  expect(
    writeRecords([
      [0, 0],
      [300, 0],
      [300, 0],
    ]),
  ).toBe('00 00 80 01 01 2C 00 00 80 02 00 00 00 00 80 03');
});

test('positions a block that starts on an axis', () => {
  const pattern = createPatternFromCommands(
    [...createSquare(-300, 50), 'colorChange', ...createSquare(0, 300)],
    [RED, BLUE],
  );
  const result = readDesign(writeDesign(pattern, 'vp3', { isCentered: false }), 'squares.vp3');
  expect(getSizeMm(result.pattern.bounds)).toEqual({ widthMm: 40, heightMm: 35 });
});
