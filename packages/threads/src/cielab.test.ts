import { computeDeltaE, convertHexToLab } from './cielab';

describe('convertHexToLab', () => {
  // Reference values for sRGB under D65, as published by Bruce Lindbloom's CIE Color Calculator.
  test.each([
    ['#000000', 0, 0, 0],
    ['#FFFFFF', 100, 0, 0],
    ['#808080', 53.585, 0, 0],
    ['#FF0000', 53.2408, 80.0925, 67.2032],
    ['#00FF00', 87.7347, -86.1827, 83.1793],
    ['#0000FF', 32.297, 79.1875, -107.8602],
    ['#FFFF00', 97.1393, -21.5537, 94.478],
    ['#00FFFF', 91.1132, -48.0875, -14.1312],
    ['#FF00FF', 60.3242, 98.2343, -60.8249],
  ])('converts %s', (hex, lightness, a, b) => {
    expect(convertHexToLab(hex)).toEqual([
      expect.closeTo(lightness, 3),
      expect.closeTo(a, 3),
      expect.closeTo(b, 3),
    ]);
  });

  test('uses the linear segments near black', () => {
    expect(convertHexToLab('#0A0A0A')[0]).toBeCloseTo(2.7417, 3);
  });
});

describe('computeDeltaE', () => {
  test('is the Euclidean distance', () => {
    expect(computeDeltaE([50, 10, -10], [52, 13, -4])).toBe(7);
  });

  test('is 100 between black and white', () => {
    expect(computeDeltaE(convertHexToLab('#000000'), convertHexToLab('#FFFFFF'))).toBeCloseTo(100);
  });
});
