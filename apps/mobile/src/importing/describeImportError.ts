import {
  DesignReadError,
  MAX_COMMAND_COUNT,
  MAX_FILE_BYTE_SIZE,
  MAX_SIDE_MM,
  type DesignReadErrorCode,
} from '@tambour/formats';
import { formatCount } from '@tambour/pattern';

import { FileAccessError } from './prepareImportRequest';

const BYTES_PER_MEGABYTE = 1024 * 1024;

function describeLimit(limit: string): string {
  return `This design is too large to open (the limit is ${limit}).`;
}

const REFUSAL_MESSAGES: Record<DesignReadErrorCode, string> = {
  unsupported: "This file isn't a supported embroidery format.",
  empty: 'This design has no stitches.',
  fileTooLarge: describeLimit(`${Math.round(MAX_FILE_BYTE_SIZE / BYTES_PER_MEGABYTE)} MB`),
  tooManyCommands: describeLimit(`${formatCount(MAX_COMMAND_COUNT)} stitches and jumps`),
  dimensionsTooLarge: describeLimit(`${formatCount(MAX_SIDE_MM)} mm a side`),
  colorSidecar: 'This file is a color list. Open it together with its design.',
};

/** The text that tells the user why a file was not imported. */
export function describeImportError(error: unknown): string {
  if (error instanceof DesignReadError) return REFUSAL_MESSAGES[error.code];
  if (error instanceof FileAccessError)
    return "Couldn't read this file. Save it to your device and try again.";
  return "Couldn't save this design. Check your free storage and try again.";
}
