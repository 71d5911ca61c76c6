import type { PatternThread } from '@tambour/pattern';
import { computeDeltaE, convertHexToLab, type Lab } from '@tambour/threads';

import {
  findPaletteThread,
  getMachinePalette,
  type MachinePaletteId,
} from '../palettes/machinePalettes';

interface PaletteThread extends PatternThread {
  /** The value that the file stores. */
  index: number;
}

interface Candidate {
  thread: PaletteThread;
  lab: Lab;
}

interface Palette {
  threads: PaletteThread[];
  /** The threads that a color can snap to, which excludes the machine functions. */
  candidates: Candidate[];
}

const palettesById: Partial<Record<MachinePaletteId, Palette>> = {};

/** Each color takes its nearest Brother thread; a machine function keeps its own index. */
export function snapToPecPalette(threads: readonly PatternThread[]): PaletteThread[] {
  const palette = getPalette('pec');
  const nearestByHex = findNearestByHex(threads, palette.candidates);
  return threads.map(({ hex, machineFunction }) => {
    const functionEntry =
      machineFunction && palette.threads.find((entry) => entry.machineFunction === machineFunction);
    return functionEntry ?? nearestByHex[hex].thread;
  });
}

/**
 * Each color takes its nearest Janome thread. Machines ignore a change to the same index, so of two
 * consecutive colors with the same nearest thread, the farther takes its next nearest.
 */
export function snapToJefPalette(threads: readonly PatternThread[]): PaletteThread[] {
  const { candidates } = getPalette('jef');
  const nearestByHex = findNearestByHex(threads, candidates);
  const hexes = Object.keys(nearestByHex).sort(
    (hexA, hexB) => nearestByHex[hexA].deltaE - nearestByHex[hexB].deltaE,
  );
  const neighborsByHex = Object.fromEntries(hexes.map((hex) => [hex, new Set<string>()]));
  for (let index = 1; index < threads.length; index++) {
    neighborsByHex[threads[index].hex].add(threads[index - 1].hex);
    neighborsByHex[threads[index - 1].hex].add(threads[index].hex);
  }

  const snappedByHex: Record<string, PaletteThread> = {};
  for (const hex of hexes) {
    const neighborHexes = new Set(
      Array.from(neighborsByHex[hex], (other) => snappedByHex[other]?.hex),
    );
    const nearest = nearestByHex[hex].thread;
    const availableCandidates = neighborHexes.has(nearest.hex)
      ? candidates.filter(({ thread }) => !neighborHexes.has(thread.hex))
      : [];
    snappedByHex[hex] =
      availableCandidates.length > 0 ? findNearest(hex, availableCandidates).thread : nearest;
  }
  return threads.map(({ hex }) => snappedByHex[hex]);
}

function getPalette(paletteId: MachinePaletteId): Palette {
  return (palettesById[paletteId] ??= loadPalette(paletteId));
}

function loadPalette(paletteId: MachinePaletteId): Palette {
  const threads = getMachinePalette(paletteId).flatMap(({ index }) => {
    const thread = findPaletteThread(paletteId, index);
    return thread ? [{ ...thread, index }] : [];
  });
  const candidates = threads
    .filter(({ machineFunction }) => machineFunction === null)
    .map((thread) => ({ thread, lab: convertHexToLab(thread.hex) }));
  return { threads, candidates };
}

function findNearestByHex(threads: readonly PatternThread[], candidates: Candidate[]) {
  const hexes = new Set(threads.map(({ hex }) => hex));
  return Object.fromEntries(Array.from(hexes, (hex) => [hex, findNearest(hex, candidates)]));
}

/** Ties go to the lower index. */
function findNearest(hex: string, candidates: Candidate[]) {
  const lab = convertHexToLab(hex);
  let nearest = { thread: candidates[0].thread, deltaE: Infinity };
  for (const candidate of candidates) {
    const deltaE = computeDeltaE(lab, candidate.lab);
    if (deltaE < nearest.deltaE) nearest = { thread: candidate.thread, deltaE };
  }
  return nearest;
}
