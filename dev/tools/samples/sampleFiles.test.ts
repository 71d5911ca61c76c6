import { readDesign } from '@tambour/formats';
import { analyzeStitches, CommandKind, getSizeMm } from '@tambour/pattern';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_DIRECTORY } from './sampleFiles';

function readSample(fileName) {
  return readDesign(readFileSync(path.join(SAMPLE_DIRECTORY, fileName)), fileName).pattern;
}

function getMaxStitchLength({ x, y, kinds }) {
  return kinds.reduce((maxLength, kind, index) => {
    if (kind !== CommandKind.stitch || index === 0) return maxLength;
    return Math.max(maxLength, Math.hypot(x[index] - x[index - 1], y[index] - y[index - 1]));
  }, 0);
}

describe.each([
  { fileName: 'floral-wreath.pes', name: 'Floral Wreath', maxSideMm: 130 },
  { fileName: 'butterfly.pes', name: 'Butterfly', maxSideMm: 100 },
  { fileName: 'quilt-block.pes', name: 'Lone Star Quilt Block', maxSideMm: 100 },
])('$fileName', ({ fileName, name, maxSideMm }) => {
  const pattern = readSample(fileName);

  test('states its name and author', () => {
    expect(pattern.metadata).toEqual({ name, author: 'Tambour' });
  });

  test('has 5 to 8 named threads', () => {
    expect(pattern.threads.filter((thread) => thread.name).length).toBeGreaterThanOrEqual(5);
    expect(pattern.threads.length).toBeLessThanOrEqual(8);
  });

  test(`has no side over ${maxSideMm} mm`, () => {
    expect(Math.max(...Object.values(getSizeMm(pattern.bounds)))).toBeLessThanOrEqual(maxSideMm);
  });

  test('raises no warning in the stitch analysis', () => {
    expect(analyzeStitches(pattern)).toMatchObject({
      highDensityRegionCount: 0,
      shortStitchCount: 0,
    });
  });

  test('has no stitch over 7 mm', () => {
    expect(getMaxStitchLength(pattern)).toBeLessThanOrEqual(70);
  });
});

test('the wreath exceeds a 100 × 100 mm hoop on both sides', () => {
  const size = getSizeMm(readSample('floral-wreath.pes').bounds);
  expect(Math.min(size.widthMm, size.heightMm)).toBeGreaterThan(100);
});
