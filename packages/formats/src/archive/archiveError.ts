export type ArchiveErrorCode =
  | 'archiveTooLarge'
  | 'tooManyEntries'
  | 'inflatedTooLarge'
  | 'truncated'
  | 'encrypted'
  | 'unsupportedMethod'
  | 'noDesigns'
  | 'entryTooLarge'
  | 'corruptEntry'
  | 'nestedTooDeep';

/** A refusal of an archive or of one entry. `message` is for developers; the app words `code`. */
export class ArchiveError extends Error {
  readonly code: ArchiveErrorCode;

  constructor(code: ArchiveErrorCode, message: string) {
    super(message);
    this.name = 'ArchiveError';
    this.code = code;
  }
}
