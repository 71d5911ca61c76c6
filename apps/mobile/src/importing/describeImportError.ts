import {
  ArchiveError,
  DesignReadError,
  MAX_ARCHIVE_BYTE_SIZE,
  MAX_ENTRY_COUNT,
  MAX_INFLATED_BYTE_SIZE,
  type ArchiveErrorCode,
  MAX_COMMAND_COUNT,
  MAX_FILE_BYTE_SIZE,
  MAX_SIDE_MM,
  type DesignReadErrorCode,
} from '@tambour/formats';
import { formatCount } from '@tambour/pattern';

import { FileAccessError } from './readIncomingFile';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const UNREADABLE_SIDECAR_MESSAGE =
  "Couldn't read this color list. Its design opens without it.";

function formatMegabytes(byteSize: number): string {
  return `${byteSize / BYTES_PER_MEGABYTE} MB`;
}

function describeLimit(limit: string): string {
  return `This design is too large to open (the limit is ${limit}).`;
}

const REFUSAL_MESSAGES: Record<DesignReadErrorCode, string> = {
  unsupported: "This file isn't a supported embroidery format.",
  empty: 'This design has no stitches.',
  fileTooLarge: describeLimit(formatMegabytes(MAX_FILE_BYTE_SIZE)),
  tooManyCommands: describeLimit(`${formatCount(MAX_COMMAND_COUNT)} stitches and jumps`),
  dimensionsTooLarge: describeLimit(`${formatCount(MAX_SIDE_MM)} mm a side`),
  colorSidecar: 'This file is a color list. Open it together with its design.',
};

const UNZIP_ADVICE = 'Unzip it first, then open the designs.';

const ARCHIVE_MESSAGES: Record<ArchiveErrorCode, string> = {
  archiveTooLarge: `This ZIP is too large to open (the limit is ${formatMegabytes(MAX_ARCHIVE_BYTE_SIZE)}).`,
  tooManyEntries: `This ZIP has too many files to open (the limit is ${formatCount(MAX_ENTRY_COUNT)}).`,
  inflatedTooLarge: `This ZIP is too large to open once unzipped (the limit is ${formatMegabytes(MAX_FILE_BYTE_SIZE)} a file and ${formatMegabytes(MAX_INFLATED_BYTE_SIZE)} in all).`,
  truncated: 'This ZIP is incomplete or damaged. Download it again.',
  encrypted: `This ZIP is encrypted with a password. ${UNZIP_ADVICE}`,
  unsupportedMethod: `This ZIP uses a kind of compression that isn't supported. ${UNZIP_ADVICE}`,
  noDesigns: 'This ZIP has no embroidery designs in it.',
  entryTooLarge: `This file is too large to open (the limit is ${formatMegabytes(MAX_FILE_BYTE_SIZE)}).`,
  corruptEntry: 'This file is damaged inside the ZIP. Download the ZIP again.',
  nestedTooDeep: `This ZIP is inside two other ZIPs. ${UNZIP_ADVICE}`,
};

/** The text that tells the user why a file was not imported. */
export function describeImportError(error: unknown): string {
  if (error instanceof DesignReadError) return REFUSAL_MESSAGES[error.code];
  if (error instanceof ArchiveError) return ARCHIVE_MESSAGES[error.code];
  if (error instanceof FileAccessError)
    return "Couldn't read this file. Save it to your device and try again.";
  return "Couldn't save this design. Check your free storage and try again.";
}
