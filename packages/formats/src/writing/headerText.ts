import type { TextField } from './formatWriter';

/** The characters of bytes 0x80 to 0x9F; every other Windows-1252 byte equals its code point. */
const WINDOWS_1252_EXTENSION = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8DŽ\x8F\x90‘’“”•–—˜™š›œ\x9DžŸ';

/** Latin letters that Unicode normalization does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  ł: 'l',
  Ł: 'L',
  đ: 'd',
  Đ: 'D',
  ı: 'i',
};

const CHARSET_REDUCERS: Record<TextField['charset'], (text: string) => string> = {
  identifier: (text) =>
    foldAccents(text)
      .match(/[\w-]+/g)
      ?.join('_') ?? '',
  ascii: (text) => foldAccents(text).replace(/[^ -~]/g, ''),
  windows1252: (text) =>
    Array.from(text.normalize('NFC'), (character) =>
      getWindows1252Byte(character) === null ? '?' : character,
    ).join(''),
  utf8: (text) => text,
};

/** The text as `field` stores it: without control characters, in its charset, within its length. */
export function fitText(text: string, { charset, maxByteLength }: TextField): string {
  const printableText = text.replace(/[\x00-\x1F\x7F-\x9F]+/g, ' ');
  let fitted = '';
  let byteLength = 0;
  for (const character of CHARSET_REDUCERS[charset](printableText).trim()) {
    byteLength += charset === 'utf8' ? encodeUtf8(character).length : 1;
    if (byteLength > maxByteLength) break;
    fitted += character;
  }
  return fitted.trimEnd();
}

/** Encodes text that was fitted to a single-byte charset. */
export function encodeWindows1252(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => getWindows1252Byte(character) ?? 0x3f);
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function getWindows1252Byte(character: string): number | null {
  const codeUnit = character.charCodeAt(0);
  if (codeUnit <= 0xff) return codeUnit;
  const extensionIndex = WINDOWS_1252_EXTENSION.indexOf(character);
  return extensionIndex === -1 ? null : 0x80 + extensionIndex;
}

function foldAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[^ -~]/g, (character) => LETTER_FOLDS[character] ?? character);
}
