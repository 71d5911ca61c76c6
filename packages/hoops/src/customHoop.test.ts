import { findRealSewingField, parseHoopLength } from './customHoop';

describe('parseHoopLength', () => {
  test.each([
    ['130', 'mm', 130],
    [' 100,5 ', 'mm', 100.5],
    ['100.', 'mm', 100],
    ['100.19', 'mm', 100.1],
    ['10', 'mm', 10],
    ['900', 'mm', 900],
    ['7', 'in', 177.8],
    ['3,94', 'in', 100],
    ['.5', 'in', 12.7],
  ] as const)('parses "%s" %s as %d mm', (text, units, expected) => {
    expect(parseHoopLength(text, units)).toBe(expected);
  });

  test.each(['', '.', 'abc', '-100', '1e2', '0x64', '10,0.5', '10 0', '9.9', '900.1'])(
    'rejects "%s" mm',
    (text) => {
      expect(parseHoopLength(text, 'mm')).toBeNull();
    },
  );
});

describe('findRealSewingField', () => {
  test.each([
    [101.6, 101.6, { widthMm: 100, heightMm: 100 }],
    [102, 102, { widthMm: 100, heightMm: 100 }],
    [127, 177.8, { widthMm: 130, heightMm: 180 }],
    [178, 127, { widthMm: 180, heightMm: 130 }],
    [100, 100, null],
    [130, 180, null],
    [101.6, 177.8, null],
  ])('maps %d × %d mm to %j', (widthMm, heightMm, expected) => {
    expect(findRealSewingField({ widthMm, heightMm })).toEqual(expected);
  });
});
