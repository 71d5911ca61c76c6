/** sRGB channels from 0 to 255. */
type Rgb = readonly [red: number, green: number, blue: number];

export function convertHexToRgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 0xff, value & 0xff];
}

export function convertRgbToHex([red, green, blue]: Rgb): string {
  const value = (red << 16) | (green << 8) | blue;
  return `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Normalizes 3 or 6 hex digits, in any case and with an optional `#`, to `#RRGGBB`; else null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.trim())?.[1];
  if (digits === undefined) return null;
  const sixDigits = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return `#${sixDigits.toUpperCase()}`;
}

/** True when white contrasts with `hex` better than black does. */
export function isDarkColor(hex: string): boolean {
  const [red, green, blue] = convertHexToRgb(hex);
  return 0.299 * red + 0.587 * green + 0.114 * blue < 140;
}
