import type { MetadataKey, PatternMetadata } from '@tambour/pattern';

type TextEncoding = 'windows-1252' | 'utf-8' | 'utf-16le' | 'utf-16be';

export function decodeText(bytes: Uint8Array, encoding: TextEncoding = 'windows-1252'): string {
  return new TextDecoder(encoding).decode(bytes);
}

/** Cuts at the first NUL, removes control characters and trims. Null when nothing remains. */
export function cleanLabel(text: string): string | null {
  const label = text
    .split('\0', 1)[0]
    .replace(/[\r\n\t]+/g, ' ')
    .replace(/[^\x20-\x7E\xA0-\uFFFF]/g, '');
  return label.trim() || null;
}

export function decodeLabel(bytes: Uint8Array, encoding?: TextEncoding): string | null {
  return cleanLabel(decodeText(bytes, encoding));
}

/** Omits the keys that have no value. */
export function createMetadata(
  fields: Partial<Record<MetadataKey, string | null>>,
): PatternMetadata {
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
}
