import { stitchTatami } from './tatamiFill';

// prettier-ignore
const RECTANGLE = [[0, 0], [18, 0], [18, 8.4], [0, 8.4]];

/** The x values of the inner needle points of the first `rowCount` top rows. */
function getRowXs(rowCount) {
  const path = stitchTatami(RECTANGLE, 0);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    path
      .filter(([x, y]) => Math.abs(y - 0.21 * (rowIndex + 0.5)) < 1e-6 && x > 0 && x < 18)
      .map(([x]) => Number(x.toFixed(1))),
  );
}

test('rows alternate in direction and are staggered by a quarter of a stitch', () => {
  expect(getRowXs(3)).toEqual([
    [3.6, 7.2, 10.8, 14.4],
    [15.3, 11.7, 8.1, 4.5, 0.9],
    [1.8, 5.4, 9, 12.6, 16.2],
  ]);
});

test('an angled fill stays inside its polygon', () => {
  const outsidePoints = stitchTatami(RECTANGLE, 30).filter(
    ([x, y]) => Math.abs(x - 9) > 9.001 || Math.abs(y - 4.2) > 4.201,
  );
  expect(outsidePoints).toEqual([]);
});
