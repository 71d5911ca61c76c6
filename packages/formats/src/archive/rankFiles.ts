import { getMachinePalette } from '../palettes/machinePalettes';
import { getFormat, listFormats } from '../registry/formats';
import type { Machine } from '../writing/machines';
import { hasOwnColors, type ArchiveDesign, type ArchiveFile } from './archiveDesign';

const OUTCOME_RANKS = { design: 2, damaged: 1, previewOnly: 0 };

/** Orders the files of one design: complete stitches first, then by what they say about colors. */
export function compareRichness(left: ArchiveFile, right: ArchiveFile): number {
  return (
    OUTCOME_RANKS[right.outcome] - OUTCOME_RANKS[left.outcome] ||
    getColorRank(right) - getColorRank(left) ||
    getRegistryIndex(left) - getRegistryIndex(right)
  );
}

/** A complete file that `machine` reads, one with colors if possible; otherwise the richest. */
export function choosePreferredFile({ files }: ArchiveDesign, machine?: Machine): ArchiveFile {
  const machineFiles = (machine?.formatIds ?? []).flatMap((formatId) =>
    files.filter((file) => file.formatId === formatId && file.outcome === 'design'),
  );
  return machineFiles.find((file) => getColorRank(file) > 0) ?? machineFiles[0] ?? files[0];
}

function getColorRank(file: ArchiveFile): number {
  if (!hasOwnColors(file)) return file.sidecarThreads ? 1 : 0;
  const hasThreadNames = file.threads.some(({ name, code }) => name !== null || code !== null);
  return 2 + Number(hasExactColors(file)) + Number(hasThreadNames);
}

/** Before version 5, a PES file stores indexes into Brother's palette only. */
function hasExactColors({ formatId, threads }: ArchiveFile): boolean {
  if (formatId !== 'pes') return getFormat(formatId).colorSupport === 'rgb';
  const palette = getMachinePalette('pec');
  return threads.some((thread) => palette.every(({ hex }) => hex !== thread.hex));
}

function getRegistryIndex({ formatId }: ArchiveFile): number {
  return listFormats().findIndex(({ id }) => id === formatId);
}
