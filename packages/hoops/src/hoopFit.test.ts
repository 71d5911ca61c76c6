import { getSizeMm } from '@tambour/pattern';
import fc from 'fast-check';

import { createTestHoop, createTestPattern } from '../../../dev/fixtures/hoopFixtures';
import { createSizeOutline } from './fitOutline';
import { checkHoopFit, checkOutlineFit } from './hoopFit';

const FITS = { verdict: 'fits', excessWidthMm: 0, excessHeightMm: 0 };

function createExcess(excessWidthMm, excessHeightMm) {
  return { verdict: 'exceeds', excessWidthMm, excessHeightMm };
}

describe('a rectangular hoop', () => {
  const hoop = createTestHoop('rect', 100, 100);

  test.each([
    ['exactly 100.0 mm', 1000, 1000, FITS],
    ['100.1 mm wide', 1001, 1000, createExcess(0.1, 0)],
    ['100.1 mm high', 400, 1001, createExcess(0, 0.1)],
    ['110 × 110 mm', 1100, 1100, createExcess(10, 10)],
    ['exactly 4 × 4 in', 1016, 1016, createExcess(1.6, 1.6)],
  ])('checks a design of %s', (_, width, height, expected) => {
    expect(checkHoopFit(createTestPattern([0, 0], [width, height]), hoop)).toEqual(expected);
  });

  test('does not rotate the design', () => {
    const pattern = createTestPattern([0, 0], [1800, 1300]);
    expect(checkHoopFit(pattern, createTestHoop('rect', 130, 180))).toEqual(createExcess(50, 0));
  });
});

describe.each(['rect', 'oval'] as const)('a 100 × 100 mm %s hoop', (shape) => {
  const hoop = createTestHoop(shape, 100, 100);

  test('ignores a jump far outside the stitches', () => {
    const pattern = createTestPattern([0, 0], ['jump', 9000, -9000], 'trim', [500, 500]);
    expect(checkHoopFit(pattern, hoop)).toEqual(FITS);
  });

  test('is centered on the stitches, not on the origin', () => {
    expect(checkHoopFit(createTestPattern([5000, -3000], [5600, -2200]), hoop)).toEqual(FITS);
  });

  test('holds a single stitch', () => {
    expect(checkHoopFit(createTestPattern([7, 7]), hoop)).toEqual(FITS);
  });

  test.each([
    [1000.4, 100, 'fits'],
    [1000.5, 100.1, 'exceeds'],
  ])('agrees with the displayed size for a width of %d units', (width, widthMm, verdict) => {
    const pattern = createTestPattern([0, 0], [width, 0]);
    expect(getSizeMm(pattern.bounds).widthMm).toBe(widthMm);
    expect(checkHoopFit(pattern, hoop).verdict).toBe(verdict);
  });

  test('is exceeded by a design 100 km wide', () => {
    const result = checkHoopFit(createTestPattern([0, 0], [1e9, 0]), hoop);
    expect(result).toMatchObject({ verdict: 'exceeds', excessWidthMm: 99_999_900 });
  });
});

describe('an oval hoop', () => {
  const roundHoop = createTestHoop('oval', 100, 100);

  test('holds a round design whose bounding box it would not hold', () => {
    const points = Array.from({ length: 360 }, (_, degrees) => {
      const radians = (degrees * Math.PI) / 180;
      return [495 * Math.cos(radians), 495 * Math.sin(radians)] as const;
    });
    expect(checkHoopFit(createTestPattern(...points), roundHoop)).toEqual(FITS);
  });

  test('holds needle points exactly on the ellipse', () => {
    const pattern = createTestPattern([-500, 0], [0, 500], [300, 400], [500, 0], [0, -500]);
    expect(checkHoopFit(pattern, roundHoop)).toEqual(FITS);
  });

  test('rounds an excess below 0.1 mm up', () => {
    const pattern = createTestPattern([-500, 0], [500, 1], [0, 500], [0, -500]);
    expect(checkHoopFit(pattern, roundHoop)).toEqual(createExcess(0.1, 0.1));
  });

  test('must grow to the diagonal of a square', () => {
    const pattern = createTestPattern([0, 0], [1000, 1000]);
    expect(checkHoopFit(pattern, roundHoop)).toEqual(createExcess(41.5, 41.5));
  });

  test('grows without changing its shape', () => {
    const pattern = createTestPattern([0, 0], [1100, 0]);
    expect(checkHoopFit(pattern, createTestHoop('oval', 100, 200))).toEqual(createExcess(10, 20));
  });

  test('gives the verdict of the ellipse equation over every needle point', () => {
    const coordinate = fc.integer({ min: -300, max: 300 });
    const hoopLength = fc.integer({ min: 500, max: 850 });
    const pointList = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, size: 'medium' });
    const property = fc.property(pointList, hoopLength, hoopLength, (points, width, height) => {
      const pattern = createTestPattern(...points);
      const { minX, minY, maxX, maxY } = pattern.bounds;
      const requiredScale = Math.max(
        ...points.map(([x, y]) =>
          Math.hypot((x - (minX + maxX) / 2) / (width / 2), (y - (minY + maxY) / 2) / (height / 2)),
        ),
      );
      const getExcessMm = (length) => Math.ceil((requiredScale - 1) * length - 1e-9) / 10;
      const expected =
        requiredScale <= 1 + 1e-14 ? FITS : createExcess(getExcessMm(width), getExcessMm(height));
      const hoop = createTestHoop('oval', width / 10, height / 10);
      expect(checkHoopFit(pattern, hoop)).toEqual(expected);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('a design of which only the size is known', () => {
  test.each([
    ['rect', 100, 100, FITS],
    ['rect', 100.1, 20, createExcess(0.1, 0)],
    ['oval', 60, 80, FITS],
    ['oval', 60.1, 80, { verdict: 'unconfirmed', excessWidthMm: 0, excessHeightMm: 0 }],
    ['oval', 100, 100, { verdict: 'unconfirmed', excessWidthMm: 0, excessHeightMm: 0 }],
    ['oval', 90, 110, createExcess(10, 10)],
  ] as const)('in a 100 mm %s hoop at %d × %d mm', (shape, widthMm, heightMm, expected) => {
    const outline = createSizeOutline({ widthMm, heightMm });
    expect(checkOutlineFit(outline, createTestHoop(shape, 100, 100))).toEqual(expected);
  });
});
