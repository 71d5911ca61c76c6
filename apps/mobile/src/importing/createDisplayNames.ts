import { parseFileName, type ArchiveFile } from '@tambour/formats';
import { formatSize, type Units } from '@tambour/pattern';

/**
 * One Library name per file. A name that another file or a Library design also has gets the size
 * added, and then a number if it still clashes.
 */
export function createDisplayNames(
  files: readonly Pick<ArchiveFile, 'entry' | 'size'>[],
  libraryNames: readonly string[],
  units: Units,
): string[] {
  const usedNames = new Set(libraryNames.map((name) => name.toLowerCase()));
  const fileNames = files.map(({ entry }) => entry.fileName.toLowerCase());

  return files.map(({ entry: { fileName }, size }, index) => {
    const isUniqueInArchive =
      fileNames.indexOf(fileNames[index]) === fileNames.lastIndexOf(fileNames[index]);
    const { baseName } = parseFileName(fileName);
    const insertSuffix = (suffix: string): string =>
      fileName.replace(baseName, () => baseName + suffix);
    const sizeSuffix = ` (${formatSize(size, units)})`;

    let name =
      isUniqueInArchive && !usedNames.has(fileNames[index]) ? fileName : insertSuffix(sizeSuffix);
    for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber++) {
      name = insertSuffix(`${sizeSuffix} ${copyNumber}`);
    }
    usedNames.add(name.toLowerCase());
    return name;
  });
}
