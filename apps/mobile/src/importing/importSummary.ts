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

/** Files with identical bytes are one design. */
export function countImportedDesigns({ results }: ImportSummary): number {
  return new Set(results.map((result) => result.designId)).size;
}
