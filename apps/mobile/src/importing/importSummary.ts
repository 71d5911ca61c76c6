import { formatQuantity } from '@tambour/pattern';

import type { ImportResult } from '../storage/importDesign';

export interface ImportFailure {
  /** For an archive entry, this includes its directory. */
  fileName: string;
  /** Text for the user. */
  reason: string;
}

export interface ImportSummary {
  results: ImportResult[];
  failures: ImportFailure[];
  /** True when the user stopped the import of an archive before its last design. */
  wasInterrupted?: boolean;
}

export interface ImportProgress {
  completedCount: number;
  totalCount: number;
}

export function mergeSummaries(first: ImportSummary, second: ImportSummary): ImportSummary {
  return {
    results: [...first.results, ...second.results],
    failures: [...first.failures, ...second.failures],
    wasInterrupted: first.wasInterrupted || second.wasInterrupted,
  };
}

/** What the import did to the Library, for the user. Empty when it did nothing. */
export function describeImportResults({ results, wasInterrupted }: ImportSummary): string {
  const addedCount = results.filter((result) => !result.isDuplicate).length;
  const duplicateCount = results.length - addedCount;
  const duplicates = formatQuantity(duplicateCount, 'design was', 'designs were');
  return [
    wasInterrupted && 'Import stopped.',
    addedCount > 0 && `Added ${formatQuantity(addedCount, 'design')} to your Library.`,
    duplicateCount > 0 && `${duplicates} already ${addedCount > 0 ? 'there' : 'in your Library'}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
