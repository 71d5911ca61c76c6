import { analyzeStitches } from './analyzeStitches';
import { createPatternFromCommands } from './createPatternFromCommands';
import { createThread } from './thread';

function analyzeCommands(commands) {
  return analyzeStitches(createPatternFromCommands(commands, [createThread('#000000')]));
}

/** Analyzes one run along the x axis, with the given stitch lengths in 0.1 mm. */
function analyzeRun(...stitchLengthGroups) {
  let x = 0;
  return analyzeCommands([0, ...stitchLengthGroups.flat()].map((length) => [(x += length), 0]));
}

function repeatValue(value, count) {
  return Array(count).fill(value);
}

const ORDINARY_LENGTHS = repeatValue(20, 10);

test('an ordinary running stitch has no findings', () => {
  expect(analyzeRun(ORDINARY_LENGTHS, ORDINARY_LENGTHS)).toEqual({
    highDensityRegions: [],
    highDensityRegionCount: 0,
    longStitches: [],
    longStitchCount: 0,
    shortStitches: [],
    shortStitchCount: 0,
  });
});

test('counts high-density regions', () => {
  expect(analyzeCommands(repeatValue([5, 5], 100))).toMatchObject({
    highDensityRegions: [{ x: 5, y: 5 }],
    highDensityRegionCount: 1,
  });
});

describe('long stitches', () => {
  test('marks the midpoint of a 12.2 mm stitch, and not a 12.1 mm stitch', () => {
    expect(analyzeRun([121, 122])).toMatchObject({
      longStitches: [{ x: 182, y: 0 }],
      longStitchCount: 1,
    });
  });

  test('measures a diagonal stitch by its length', () => {
    expect(
      analyzeCommands([
        [0, 0],
        [90, 90],
      ]).longStitchCount,
    ).toBe(1);
  });

  test('ignores moves across a jump or a trim', () => {
    const commands = [[0, 0], ['jump', 500, 0], [900, 0], 'trim', [0, 0]];
    expect(analyzeCommands(commands).longStitchCount).toBe(0);
  });

  test('caps the markers but not the count', () => {
    const { longStitches, longStitchCount } = analyzeRun(repeatValue(130, 600));
    expect([longStitches.length, longStitchCount]).toEqual([500, 600]);
  });
});

describe('short stitches', () => {
  test('marks a sequence once and counts its stitches', () => {
    expect(analyzeRun(ORDINARY_LENGTHS, repeatValue(2, 9), ORDINARY_LENGTHS)).toMatchObject({
      shortStitches: [{ x: 210, y: 0 }],
      shortStitchCount: 9,
    });
  });

  test.each([
    ['four short stitches', repeatValue(2, 4), 0],
    ['five short stitches', repeatValue(2, 5), 5],
    ['stitches of exactly 0.3 mm', repeatValue(3, 9), 0],
    ['stitches of zero length', repeatValue(0, 9), 0],
    ['short stitches between ordinary ones', [2, 2, 20, 2, 2, 20, 2, 2], 0],
  ])('counts %s', (_, stitchLengths, expectedCount) => {
    const analysis = analyzeRun(ORDINARY_LENGTHS, stitchLengths, ORDINARY_LENGTHS);
    expect(analysis.shortStitchCount).toBe(expectedCount);
  });

  test('ignores lock stitches on both sides of a trim', () => {
    const run = [0, 2, 0, 2, 0, 2, 0, 20, 40, 60, 62, 60, 62, 60, 62, 60].map((x) => [x, 0]);
    expect(analyzeCommands([...run, 'trim', ...run]).shortStitchCount).toBe(0);
  });
});
