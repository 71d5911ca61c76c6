import { decodeText } from '../reading/headerText';

/** Bytes 0x80 to 0xFF of code page 437, the ZIP format's encoding before UTF-8. */
const CP437_HIGH_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00A0';

/** Ignores the entry's UTF-8 flag, because macOS writes UTF-8 without setting it. */
export function decodeEntryName(nameBytes: Uint8Array): string {
  const utf8Name = decodeText(nameBytes, 'utf-8');
  if (!utf8Name.includes('\uFFFD')) return utf8Name.normalize('NFC');
  return Array.from(nameBytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CP437_HIGH_HALF[byte - 0x80],
  ).join('');
}

/** Splits a name into labels for display. They are never used as a file system path. */
export function splitEntryName(entryName: string): string[] {
  return entryName
    .replace(/\p{Cc}/gu, '')
    .split(/[/\\]/)
    .filter((segment) => !/^\.{0,2}$/.test(segment));
}
