import { createThread, type MachineFunction, type PatternThread } from '@tambour/pattern';

import palettes from '../../data/machinePalettes.json';

/** SEW files use the `jef` palette. */
export type MachinePaletteId = keyof typeof palettes;

interface MachinePaletteEntry {
  /** The value stored in files. It is not the array position: palettes have offsets and gaps. */
  index: number;
  hex: string;
  name: string;
  code: string | null;
}

/** PEC indexes that are machine steps rather than threads. */
const PEC_MACHINE_FUNCTIONS: Readonly<Partial<Record<number, MachineFunction>>> = {
  62: 'appliqueMaterial',
  63: 'appliquePosition',
  64: 'appliqueTackDown',
  65: 'cuttingLine',
};

const PALETTE_BRANDS: Record<MachinePaletteId, string | null> = {
  pec: 'Brother',
  jef: 'Janome',
  hus: 'Husqvarna Viking',
  shv: null,
  pcm: null,
};

export function getMachinePalette(paletteId: MachinePaletteId): readonly MachinePaletteEntry[] {
  return palettes[paletteId];
}

/** Returns null when the palette has no entry for `index`. */
export function findPaletteThread(
  paletteId: MachinePaletteId,
  index: number,
): PatternThread | null {
  const entry = getMachinePalette(paletteId).find((candidate) => candidate.index === index);
  if (!entry) return null;
  const machineFunction = paletteId === 'pec' ? PEC_MACHINE_FUNCTIONS[index] : undefined;
  if (machineFunction) return createThread(entry.hex, { machineFunction });
  const { hex, code, name } = entry;
  return createThread(hex, { brand: PALETTE_BRANDS[paletteId], code, name });
}
