import { formatExcess } from './formatExcess';

test.each([
  [10, 10, 'mm', '10 × 10 mm'],
  [0.1, 0, 'mm', '0.1 × 0 mm'],
  [10, 10, 'in', '0.40 × 0.40 in'],
  [0, 0.1, 'in', '0 × 0.01 in'],
  [25.4, 177.8, 'in', '1.00 × 7.00 in'],
] as const)('formats %d × %d mm in %s as %s', (excessWidthMm, excessHeightMm, units, expected) => {
  expect(formatExcess({ verdict: 'exceeds', excessWidthMm, excessHeightMm }, units)).toBe(expected);
});
