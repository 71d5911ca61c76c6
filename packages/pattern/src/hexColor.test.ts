import { convertHexToRgb, convertRgbToHex, isDarkColor, parseHexColor } from './hexColor';

describe('parseHexColor', () => {
  it.each([
    ['#1f7a8c', '#1F7A8C'],
    ['1F7A8C', '#1F7A8C'],
    ['#f0a', '#FF00AA'],
    [' abc ', '#AABBCC'],
  ])('normalizes %j to %s', (text, expected) => {
    expect(parseHexColor(text)).toBe(expected);
  });

  it.each(['', '#', '#12', '#1234', '#GGGGGG', '##123456'])('returns null for %j', (text) => {
    expect(parseHexColor(text)).toBeNull();
  });
});

it('converts a hex color to channels', () => {
  expect(convertHexToRgb('#017AFF')).toEqual([1, 122, 255]);
});

it('converts channels to a zero-padded hex color', () => {
  expect(convertRgbToHex([1, 122, 255])).toBe('#017AFF');
});

it.each([
  ['#34496B', true],
  ['#F1E8D4', false],
])('isDarkColor(%s) is %s', (hex, expected) => {
  expect(isDarkColor(hex)).toBe(expected);
});
