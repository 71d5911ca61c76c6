import { formatQuantity, formatSize } from './units';

it.each([
  ['mm', '77.0 × 90.8 mm'],
  ['in', '3.03 × 3.57 in'],
])('formats a size in %s', (units, expected) => {
  expect(formatSize({ widthMm: 77, heightMm: 90.8 }, units)).toBe(expected);
});

it.each([
  [1, '1 stitch'],
  [9862, '9,862 stitches'],
])('formats a quantity of %i', (count, expected) => {
  expect(formatQuantity(count, 'stitch', 'stitches')).toBe(expected);
});
