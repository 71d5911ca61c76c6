import { getSizeMm } from '@tambour/pattern';

import {
  getOutcome,
  listBlockPoints,
  readCommands,
  readPattern,
} from '../../../../../dev/drivers/readerDriver';
import { buildShv, buildVp3 } from '../../../../../dev/fixtures/formats/buildFiles';

const LONG_MOVE = '8001 00C8 0000 8002';

const createBlock = (records, start = [0, 0]) => ({ start, rgb: 'FF0000', records });
const buildOneBlock = (records) => buildVp3({ centerX: 0, blocks: [createBlock(records)] });

describe('VP3', () => {
  test('80 03 is a trim, not the end of the block', () => {
    const pattern = readPattern(buildOneBlock('0A00 000A 8003 0A00 000A'), 'vp3');
    expect(pattern).toMatchObject({ stitchCount: 4, trimCount: 1 });
  });

  test.each([
    [
      'before 00 00 is travel',
      `0000 ${LONG_MOVE} 0000`,
      [
        ['jump', 200, 0],
        [200, 0],
      ],
    ],
    [
      'after a trim is travel and a needle point',
      `0000 8003 ${LONG_MOVE}`,
      ['trim', ['jump', 200, 0], [200, 0]],
    ],
    ['after a stitch is a long stitch', `0000 ${LONG_MOVE}`, [[200, 0]]],
  ])('a long move %s', (_, records, expectedCommands) => {
    expect(readCommands(buildOneBlock(records), 'vp3').slice(2)).toEqual(expectedCommands);
  });

  test('a block start applies when one coordinate is 0', () => {
    const blocks = [createBlock('0000', [-30000, -5000]), createBlock('0000', [0, -30000])];
    const { bounds } = readPattern(buildVp3({ centerX: 0, blocks }), 'vp3');
    expect(getSizeMm(bounds)).toEqual({ widthMm: 30, heightMm: 25 });
  });

  test('each design uses its own center, unrounded', () => {
    const blocks = [createBlock('0000')];
    const bytes = buildVp3({ centerX: 50, blocks }, { centerX: 1000, blocks });
    expect(listBlockPoints(readPattern(bytes, 'vp3'))).toEqual([[[0.5, 0]], [[10, 0]]]);
  });

  test('an unknown escape is damage', () => {
    expect(getOutcome(buildOneBlock('0100 8044 0100'), 'a.vp3')).toBe('damaged');
  });
});

describe('SHV', () => {
  const ONE_BLOCK = '00000001 00 000000000000000000';

  test("a long move in Wings' files is a plain jump", () => {
    const bytes = buildShv(ONE_BLOCK, `0000 ${LONG_MOVE} 0100`, 'Created with the Wings');
    expect(readCommands(bytes, 'shv')).toEqual([
      [0, 0],
      ['jump', 200, 0],
      [201, 0],
    ]);
  });

  test('the final return to the origin is not sewn', () => {
    const bytes = buildShv(ONE_BLOCK, `0100 8003 ${LONG_MOVE}`);
    expect(readCommands(bytes, 'shv')).toEqual([[1, 0], 'trim', ['jump', 201, 0]]);
  });
});
