import type { PatternThread } from '@tambour/pattern';

import { COLOR_SIDECAR_EXTENSIONS, parseFileName } from '../registry/fileNames';
import { hasOwnColors, type ArchiveFile } from './archiveDesign';
import { getBaseNameKey, type ArchiveEntry } from './archiveEntry';

export interface ArchiveSidecar {
  entry: ArchiveEntry;
  threads: readonly PatternThread[];
}

/** Orders sidecars by preference. INF is first, because only it names its threads. */
export function compareSidecarNames(left: string, right: string): number {
  const extensions: readonly string[] = COLOR_SIDECAR_EXTENSIONS;
  const getRank = (name: string): number => extensions.indexOf(parseFileName(name).extension);
  return getRank(left) - getRank(right);
}

/** Gives each file the colors of a sidecar of its base name, from its own directory if possible. */
export function attachSidecars(
  groups: readonly ArchiveFile[][],
  sidecars: readonly ArchiveSidecar[],
): ArchiveFile[][] {
  const designLocations = new Set(groups.flat().map(getLocationKey));
  const sidecarsByBaseName = new Map<string, ArchiveSidecar[]>();
  for (const sidecar of sidecars) {
    const baseNameKey = getBaseNameKey(sidecar.entry.fileName);
    sidecarsByBaseName.set(baseNameKey, [...(sidecarsByBaseName.get(baseNameKey) ?? []), sidecar]);
  }

  return groups.map((group) => {
    const groupLocations = group.map(getLocationKey);
    const candidates = (sidecarsByBaseName.get(getBaseNameKey(group[0].entry.fileName)) ?? [])
      .filter((sidecar) => {
        // A sidecar that lies beside another design of this name belongs to that design.
        const location = getLocationKey(sidecar);
        return groupLocations.includes(location) || !designLocations.has(location);
      })
      .sort((left, right) => compareSidecarNames(left.entry.fileName, right.entry.fileName));
    return group.map((file) => ({
      ...file,
      sidecarThreads: findSidecar(file, group, candidates)?.threads,
    }));
  });
}

function findSidecar(
  file: ArchiveFile,
  group: readonly ArchiveFile[],
  candidates: readonly ArchiveSidecar[],
): ArchiveSidecar | undefined {
  const isAdjacent = ({ entry }: ArchiveSidecar): boolean =>
    entry.directory === file.entry.directory;
  const hasEqualLength = ({ threads }: ArchiveSidecar): boolean =>
    threads.length === file.threads.length;

  if (!hasOwnColors(file)) return candidates.find(isAdjacent) ?? candidates.find(hasEqualLength);
  // In a pack of several formats, the sidecar was written for the ones that store no colors.
  if (!group.every(hasOwnColors)) return undefined;
  return candidates.filter(isAdjacent).find(hasEqualLength);
}

function getLocationKey({ entry }: { entry: ArchiveEntry }): string {
  return `${entry.directory}/${getBaseNameKey(entry.fileName)}`;
}
