import { convertRgbToHex, createThread, type PatternThread } from '@tambour/pattern';

import type { ThreadEntry } from '../palettes/assumedColors';
import { findPaletteThread, type MachinePaletteId } from '../palettes/machinePalettes';

/** The hex of the R, G and B bytes at the start of `rgbBytes`. */
export function decodeHex(rgbBytes: Uint8Array): string {
  return convertRgbToHex([rgbBytes[0], rgbBytes[1], rgbBytes[2]]);
}

/** One thread for each whole `stride`-byte entry of `tableBytes`; R, G, B lie at `rgbOffset` in it. */
export function decodeRgbTable(
  tableBytes: Uint8Array,
  stride: number,
  rgbOffset = 0,
): PatternThread[] {
  return Array.from({ length: Math.floor(tableBytes.length / stride) }, (_, index) =>
    createThread(decodeHex(tableBytes.subarray(index * stride + rgbOffset))),
  );
}

export function getPaletteEntry(paletteId: MachinePaletteId, index: number): ThreadEntry {
  return findPaletteThread(paletteId, index) ?? `index ${index}`;
}

/**
 * Creates a thread from a file's own description. The chart `EMBROIDERY` is Brother's. The chart
 * `PES` is no brand: it marks a design imported from PES, and its codes are palette numbers.
 */
export function createFileThread(
  hex: string,
  { brand, code, name }: Pick<PatternThread, 'brand' | 'code' | 'name'>,
): PatternThread {
  if (brand === 'PES') return createThread(hex, { name });
  return createThread(hex, { brand: brand === 'EMBROIDERY' ? 'Brother' : brand, code, name });
}
