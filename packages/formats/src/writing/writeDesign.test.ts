import { createPatternFromCommands, createThread, convertRgbToHex } from '@tambour/pattern';
import fc from 'fast-check';
import { createSquare, createSquareBlocks, RED } from '../../../../dev/fixtures/writerFixtures';
import { checkConversions } from '../../../../dev/tools/corpus/checkConversions';
import { readDesign } from '../reading/readDesign';
import { DesignWriteError } from './designWriteError';
import { writeDesign } from './writeDesign';

const convertToDst = (commands, options) =>
  readDesign(writeDesign(createPatternFromCommands(commands, [RED]), 'dst', options), 'a.dst')
    .pattern;

function getExceededLimit(...writeArguments) {
  try {
    writeDesign(...writeArguments);
    return null;
  } catch (error) {
    if (error instanceof DesignWriteError) return error.limit;
    throw error;
  }
}

describe('position', () => {
  test('centers the bounds by default', () => {
    expect(
      convertToDst([
        [900, 900],
        [1001, 960],
      ]).bounds,
    ).toEqual({ minX: -50, minY: -30, maxX: 51, maxY: 30 });
  });

  test('keeps the origin when isCentered is false', () => {
    expect(convertToDst(createSquare(900, -300), { isCentered: false }).bounds).toEqual({
      minX: 900,
      minY: -300,
      maxX: 1000,
      maxY: -200,
    });
  });

  test('rounding does not accumulate', () => {
    const { bounds } = convertToDst(Array.from({ length: 101 }, (_, index) => [index * 10.4, 0]));
    expect(bounds.maxX - bounds.minX).toBe(1040);
  });

  test('rounding does not enlarge a design that exactly fits its hoop', () => {
    const { bounds } = convertToDst([
      [0.4, 0],
      [1000.6, 0],
    ]);
    expect(bounds.maxX - bounds.minX).toBe(1000);
  });
});

describe('limits', () => {
  test.each([
    ['xxx', {}, 20],
    ['pes', { pesVersion: 6 }, 127],
    ['pes', {}, 255],
    ['vp3', {}, 255],
    ['dst', {}, 1000],
    ['jef', {}, 1000],
  ])('%s %j holds %d blocks and refuses one more', (formatId, options, maximum) => {
    const createBlocks = (blockCount) => createSquareBlocks(Array(blockCount).fill(RED));
    const bytes = writeDesign(createBlocks(maximum), formatId, options);
    expect(readDesign(bytes, `a.${formatId}`).pattern.blocks).toHaveLength(maximum);
    expect(getExceededLimit(createBlocks(maximum + 1), formatId, options)).toEqual({
      name: 'blockCount',
      maximum,
      actual: maximum + 1,
    });
  });

  test('PEC holds a side of 409 mm and refuses more', () => {
    const createLine = (length) =>
      createPatternFromCommands(
        [
          [0, 0],
          [0, length],
        ],
        [RED],
      );
    expect(getExceededLimit(createLine(4090), 'pec')).toBeNull();
    expect(getExceededLimit(createLine(4091), 'pec')).toEqual({
      name: 'sideMm',
      maximum: 409,
      actual: 409.1,
    });
  });

  test('refuses an uncentered design whose corner the header cannot store', () => {
    const pattern = createPatternFromCommands(createSquare(3000, 0), [RED]);
    expect(getExceededLimit(pattern, 'pec', { isCentered: false })).toEqual({
      name: 'originOffsetMm',
      maximum: 204.5,
      actual: 300,
    });
  });

  test('PES refuses more runs than its editor section can count', () => {
    const commands = Array.from({ length: 32_001 }, () => [['jump', 0, 0], 'trim', [0, 0]]).flat();
    expect(getExceededLimit(createPatternFromCommands(commands, [RED]), 'pes')).toEqual({
      name: 'runCount',
      maximum: 32_000,
      actual: 32_001,
    });
  });

  test('refuses a design that splitting takes above 2,000,000 records', () => {
    const commands = Array.from({ length: 20_000 }, (_, index) => [(index % 2) * 19_000, 0]);
    expect(getExceededLimit(createPatternFromCommands(commands, [RED]), 'dst')).toMatchObject({
      name: 'recordCount',
      maximum: 2_000_000,
    });
  });

  test('rejects a format without a writer', () => {
    expect(() => writeDesign(createSquareBlocks([RED]), 'hus')).toThrow(
      'formatId "hus" has no writer',
    );
  });
});

describe('round trip through every target', () => {
  // Values on both sides of each format's record limits, and zero-length moves.
  const boundaryMove = fc.constantFrom(
    0,
    62,
    63,
    64,
    120,
    121,
    122,
    127,
    128,
    242,
    243,
    363,
    364,
    381,
    382,
  );
  const move = fc.oneof(
    { weight: 4, arbitrary: fc.integer({ min: -60, max: 60 }) },
    {
      weight: 2,
      arbitrary: fc.tuple(boundaryMove, fc.constantFrom(1, -1)).map(([size, sign]) => size * sign),
    },
    fc.integer({ min: -3000, max: 3000 }).map((tenths) => tenths / 10),
    fc.integer({ min: -2100, max: 2100 }),
  );
  const step = fc.record({
    before: fc.constantFrom(
      [],
      [],
      [],
      ['jump'],
      ['trim'],
      ['trim', 'jump'],
      ['jump', 'trim', 'jump'],
    ),
    offset: fc.oneof({ weight: 5, arbitrary: fc.tuple(move, move) }, fc.constant([0, 0])),
  });
  const channel = fc.integer({ min: 0, max: 255 });
  const thread = fc.oneof(
    fc.constant(RED),
    fc
      .record({
        hex: fc.tuple(channel, channel, channel).map(convertRgbToHex),
        name: fc.string({ unit: 'grapheme' }),
      })
      .map(({ hex, name }) => createThread(hex, { name })),
    fc.constant(createThread('#FFC864', { machineFunction: 'appliquePosition' })),
  );
  const block = fc.record({ thread, steps: fc.array(step, { minLength: 1, maxLength: 12 }) });

  function createGeneratedPattern(blocks, name) {
    let [x, y] = [0, 0];
    const commands = blocks.flatMap(({ steps }) => [
      'colorChange',
      ...steps.flatMap(({ before, offset }) => {
        // The remainder keeps the design within every target's size limit.
        [x, y] = [(x + offset[0]) % 2040, (y + offset[1]) % 2040];
        return [...before.map((kind) => (kind === 'jump' ? ['jump', x - 7, y] : kind)), [x, y]];
      }),
    ]);
    return createPatternFromCommands(
      commands.slice(1),
      blocks.map(({ thread }) => thread),
      { name },
    );
  }

  test.each([true, false])('keeps generated patterns with isCentered %s', (isCentered) => {
    const blocks = fc.array(block, { minLength: 1, maxLength: 6 });
    fc.assert(
      fc.property(blocks, fc.string({ unit: 'binary' }), (generatedBlocks, name) => {
        const pattern = createGeneratedPattern(generatedBlocks, name);
        // EXP and U01 have no signature; their detection needs an extent and a majority of stitches.
        const { bounds, stitchCount, trimCount, threads } = pattern;
        fc.pre(bounds.maxX - bounds.minX >= 1 && stitchCount >= 2 * (trimCount + threads.length));
        expect(checkConversions(pattern, { isCentered })).toEqual([]);
      }),
      { seed: 8, numRuns: 200 },
    );
  });
});
