export type DesignReadErrorCode =
  | 'unsupported'
  | 'empty'
  | 'fileTooLarge'
  | 'tooManyCommands'
  | 'dimensionsTooLarge'
  | 'colorSidecar';

/** A refusal to open a file. `message` is for developers; the app words `code` for users. */
export class DesignReadError extends Error {
  readonly code: DesignReadErrorCode;

  constructor(code: DesignReadErrorCode, message: string) {
    super(message);
    this.name = 'DesignReadError';
    this.code = code;
  }
}
