import type { ArchiveFile } from './archiveDesign';
import { getBaseNameKey } from './archiveEntry';

/** Formats round differently: files of one design lie up to 0.5 mm on either side of their median. */
const SIZE_TOLERANCE_MM = 1;

/**
 * Groups the files whose base name and size agree. Two files of one format are two
 * designs, such as two colorways, so grouping hides nothing.
 */
export function groupFiles(files: readonly ArchiveFile[]): ArchiveFile[][] {
  const groupsByBaseName = new Map<string, ArchiveFile[][]>();
  for (const file of files) {
    const baseNameKey = getBaseNameKey(file.entry.fileName);
    const groups = groupsByBaseName.get(baseNameKey) ?? [];
    groupsByBaseName.set(baseNameKey, groups);

    const [nearestGroup] = groups
      .filter((group) => canJoinGroup(file, group))
      .sort((left, right) => getGroupDistance(file, left) - getGroupDistance(file, right));
    if (nearestGroup) nearestGroup.push(file);
    else groups.push([file]);
  }
  return removeCopies([...groupsByBaseName.values()].flat());
}

/** Drops each group whose files all have a byte-identical copy of the same name in an earlier group. */
function removeCopies(groups: readonly ArchiveFile[][]): ArchiveFile[][] {
  const contentKeys = new Set<string>();
  return groups.filter((group) => {
    const keyCount = contentKeys.size;
    for (const { entry } of group) {
      const { crc32, declaredByteSize } = entry.zipEntry;
      contentKeys.add(`${crc32}/${declaredByteSize}/${getBaseNameKey(entry.fileName)}`);
    }
    return contentKeys.size > keyCount;
  });
}

function canJoinGroup({ size, formatId }: ArchiveFile, group: readonly ArchiveFile[]): boolean {
  const groupSize = group[0].size;
  return (
    Math.abs(size.widthMm - groupSize.widthMm) <= SIZE_TOLERANCE_MM &&
    Math.abs(size.heightMm - groupSize.heightMm) <= SIZE_TOLERANCE_MM &&
    group.every((other) => other.formatId !== formatId)
  );
}

/** A group in the file's own directory is nearest; the others are ordered by stitch count. */
function getGroupDistance(file: ArchiveFile, group: readonly ArchiveFile[]): number {
  if (group.some((other) => other.entry.directory === file.entry.directory)) return -1;
  return Math.abs(file.stitchCount - group[0].stitchCount);
}
