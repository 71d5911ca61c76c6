import { ArchiveError, type ArchiveErrorCode } from './archiveError';

export const MAX_ARCHIVE_BYTE_SIZE = 200 * 1024 * 1024;
/** Includes the entries of nested archives. */
export const MAX_ENTRY_COUNT = 2000;
/** The sum over the entries that are read; documents and pictures are never inflated. */
export const MAX_INFLATED_BYTE_SIZE = 400 * 1024 * 1024;

const ARCHIVE_LIMIT_CODES: ArchiveErrorCode[] = [
  'archiveTooLarge',
  'tooManyEntries',
  'inflatedTooLarge',
];

/** @throws ArchiveError with `code` when `value` exceeds `limit`. */
export function assertArchiveLimit(code: ArchiveErrorCode, value: number, limit: number): void {
  if (value > limit) throw new ArchiveError(code, `${code}: ${value} exceeds the limit ${limit}.`);
}

/** True for an error that refuses the whole archive, whichever entry raised it. */
export function isArchiveLimitError(error: unknown): boolean {
  return error instanceof ArchiveError && ARCHIVE_LIMIT_CODES.includes(error.code);
}
