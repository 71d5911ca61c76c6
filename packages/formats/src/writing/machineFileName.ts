import type { TextField } from './formatWriter';
import { fitText } from './headerText';

const FILE_NAME_FIELD: TextField = { charset: 'identifier', maxByteLength: 32 };
const DEFAULT_FILE_NAME = 'design';
/** Windows cannot open a file with one of these base names on a USB drive. */
const DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A base name of 1 to 32 ASCII letters, digits, `-` and `_`. The caller adds the extension. */
export function sanitizeMachineFileName(displayName: string): string {
  const baseName = fitText(displayName, FILE_NAME_FIELD).replace(/^[-_]+|[-_]+$/g, '');
  if (baseName === '') return DEFAULT_FILE_NAME;
  return DEVICE_NAME_PATTERN.test(baseName) ? `${baseName}_${DEFAULT_FILE_NAME}` : baseName;
}
