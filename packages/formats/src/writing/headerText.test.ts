import { encodeWindows1252, fitText } from './headerText';

test('a UTF-8 field is cut between characters', () => {
  expect(fitText('ab刺繍', { charset: 'utf8', maxByteLength: 7 })).toBe('ab刺');
});

test('control characters become one space', () => {
  expect(fitText('a\r\n\0b\x1A', { charset: 'utf8', maxByteLength: 16 })).toBe('a b');
});

test('a character outside Windows-1252 becomes one question mark', () => {
  expect(fitText('e\u0301🌹Я', { charset: 'windows1252', maxByteLength: 16 })).toBe('é??');
});

test('encodes the Windows-1252 extension', () => {
  expect(Array.from(encodeWindows1252('A€œŸé'))).toEqual([0x41, 0x80, 0x9c, 0x9f, 0xe9]);
});
