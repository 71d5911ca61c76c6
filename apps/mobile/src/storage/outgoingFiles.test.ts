import { formatSafeFileName } from './outgoingFiles';

it.each([
  ['Größe 刺繍', 'Größe 刺繍.pdf'],
  ['../../tambour', '_.._tambour.pdf'],
  ['4x4\\rose: "red"?', '4x4_rose_ _red_.pdf'],
  ['100% #1\n', '100_ _1_.pdf'],
  ['Rose [4x4]', 'Rose _4x4_.pdf'],
  [' . ', 'design.pdf'],
])('formats the base name %j as %j', (baseName, expected) => {
  expect(formatSafeFileName({ baseName, extension: 'pdf' })).toBe(expected);
});

it('keeps a long name within 255 bytes without splitting a character', () => {
  expect(formatSafeFileName({ baseName: '🌹'.repeat(200), extension: 'pdf' })).toBe(
    `${'🌹'.repeat(60)}.pdf`,
  );
});
