import { rotatePattern } from '@tambour/pattern';
import fc from 'fast-check';

import { createTestPattern } from '../../../dev/fixtures/hoopFixtures';
import { createFitOutline, createSizeOutline, rotateFitOutline } from './fitOutline';

describe('createFitOutline', () => {
  test('keeps only the vertices of the folded hull', () => {
    const vertices = [
      [-50, 0],
      [50, 0],
      [0, -30],
      [0, 30],
      [-40, -20],
    ] as const;
    const pattern = createTestPattern(...vertices, [0, 0], [10, 25], [45, 10]);
    expect(createFitOutline(pattern)).toEqual({
      widthMm: 10,
      heightMm: 6,
      hull: [
        [0, 60],
        [80, 40],
        [100, 0],
      ],
    });
  });

  test('survives JSON serialization', () => {
    const outline = createFitOutline(createTestPattern([0, 0], [10.25, 3], [4, 20.5]));
    expect(JSON.parse(JSON.stringify(outline))).toEqual(outline);
  });
});

describe('rotateFitOutline', () => {
  test('equals the outline of the rotated pattern', () => {
    const coordinate = fc.integer({ min: -2000, max: 2000 }).map((quarters) => quarters / 4);
    const pointList = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, size: 'medium' });
    const property = fc.property(pointList, fc.constantFrom(0, 90, 180, 270), (points, degrees) => {
      const pattern = createTestPattern(...points);
      expect(rotateFitOutline(createFitOutline(pattern), degrees)).toEqual(
        createFitOutline(rotatePattern(pattern, degrees)),
      );
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('leaves an unknown hull unknown', () => {
    const outline = createSizeOutline({ widthMm: 10, heightMm: 20 });
    expect(rotateFitOutline(outline, 270)).toEqual({ widthMm: 20, heightMm: 10, hull: null });
  });
});
