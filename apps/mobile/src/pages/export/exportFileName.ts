import {
  getFormat,
  sanitizeMachineFileName,
  parseFileName,
  type FileNameParts,
} from '@tambour/formats';

import { formatSafeFileName } from '../../storage/outgoingFiles';
import type { Design } from '../../types/design';

export const PARTIAL_SUFFIX = '-partial';

/** Reduces `typedName` to characters that machines accept. A typed `extension` is not repeated. */
export function getExportFileName(
  typedName: string,
  extension: string,
  isDamaged: boolean,
): FileNameParts {
  const typedParts = parseFileName(typedName);
  const baseName = sanitizeMachineFileName(
    typedParts.extension === extension ? typedParts.baseName : typedName,
  );
  const needsSuffix = isDamaged && !baseName.endsWith(PARTIAL_SUFFIX);
  return { baseName: needsSuffix ? baseName + PARTIAL_SUFFIX : baseName, extension };
}

/** The imported name, with a wrong or missing extension replaced by the detected format's. */
export function getOriginalFileName({
  fileName,
  formatId,
}: Pick<Design, 'fileName' | 'formatId'>): FileNameParts {
  const { baseName, extension } = parseFileName(fileName);
  const { extensions } = getFormat(formatId);
  return { baseName, extension: extensions.includes(extension) ? extension : extensions[0] };
}

/** The entry that writing `fileName` would replace. FAT and exFAT drives ignore letter case. */
export function findConflictingName(
  existingNames: readonly string[],
  fileName: string,
): string | undefined {
  if (existingNames.includes(fileName)) return fileName;
  return existingNames.find((name) => name.toLowerCase() === fileName.toLowerCase());
}

/** The first of `rose_2.dst`, `rose_3.dst` and so on that conflicts with no existing name. */
export function findUnusedName(
  existingNames: readonly string[],
  { baseName, extension }: FileNameParts,
): string {
  for (let copyNumber = 2; ; copyNumber++) {
    const fileName = formatSafeFileName({ baseName: `${baseName}_${copyNumber}`, extension });
    if (findConflictingName(existingNames, fileName) === undefined) return fileName;
  }
}
