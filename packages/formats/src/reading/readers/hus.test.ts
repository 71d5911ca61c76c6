import { getOutcome, readCommands, readPattern } from '../../../../../dev/drivers/readerDriver';
import { joinBytes, packBits } from '../../../../../dev/fixtures/formats/buildBytes';
import {
  buildHusContainer,
  buildLiteralStream,
} from '../../../../../dev/fixtures/formats/buildFiles';
import { HUS_STREAMS } from '../../../../../dev/fixtures/formats/sampleFiles';
import { decompressHusStream } from './husCompression';

const buildHus = (recordCount, streams, colors = '0000 0100') =>
  buildHusContainer('5BAFC800', colors, recordCount, streams);

/** The fields of a block whose tables each hold one symbol, so that its symbols take no bits. */
const createRunBlock = (symbolCount, symbol) => [
  [symbolCount, 16],
  [0, 10],
  [symbol, 18],
  [0, 10],
];

describe('compression', () => {
  test('Huffman-coded literals and matches expand', () => {
    const stream = joinBytes('000D3B6A4BFE1B2767C417278BA807D0BA90400DB6234451CF71658591DDF9F0');
    const expected = joinBytes(
      `81 ${'80'.repeat(50)} 84 ${'81'.repeat(5)} ${'80'.repeat(10)} 81 ${'80'.repeat(10)}`,
      `${'81'.repeat(4)} ${'80'.repeat(10)} 84 ${'81'.repeat(4)} ${'80'.repeat(50)} 90`,
    );
    expect(decompressHusStream(stream, 148)).toEqual(expected);
  });

  test('a match reaches into an earlier block and overlaps itself', () => {
    const stream = packBits([...createRunBlock(1, 0x41), ...createRunBlock(1, 256)]);
    expect(decompressHusStream(stream, 4)).toEqual(joinBytes('41 41 41 41'));
  });

  test('a match beyond the output ends the stream', () => {
    expect(decompressHusStream(packBits(createRunBlock(1, 256)), 4)).toHaveLength(0);
  });
});

describe('records', () => {
  test('a color index beyond the palette is an assumed color', () => {
    const { threads } = readPattern(buildHus(8, HUS_STREAMS, 'C800 0100'), 'hus');
    expect(threads.map((thread) => thread.isAssumed)).toEqual([true, false]);
  });

  test('a trim moves as a jump, and an end record with a displacement is a stitch', () => {
    const streams = ['80 88 90', '01 02 03', '00 00 00'].map(buildLiteralStream);
    expect(readCommands(buildHus(3, streams), 'hus')).toEqual([
      [1, 0],
      'trim',
      ['jump', 3, 0],
      [6, 0],
    ]);
  });

  test.each([
    [2, 'design'],
    [0xffffffff, 'damaged'],
  ])('two records without an end record and a declared count of %d give %s', (count, expected) => {
    const streams = ['80 80', '01 02', '00 00'].map(buildLiteralStream);
    expect(getOutcome(buildHus(count, streams), 'a.hus')).toBe(expected);
  });

  test('a small file that expands beyond the command limit is refused', () => {
    const stream = packBits(Array(40).fill(createRunBlock(0xffff, 0x80)).flat());
    expect(getOutcome(buildHus(0xffffffff, [stream, stream, stream]), 'a.hus')).toBe(
      'tooManyCommands',
    );
  });

  test("a VIP file's note is its comment", () => {
    const colors = `${'00'.repeat(20)} 02000000 4800 6900`;
    const bytes = buildHusContainer('5DFC9001', colors, 8, HUS_STREAMS);
    expect(readPattern(bytes, 'vip').metadata).toEqual({ comments: 'Hi' });
  });
});
