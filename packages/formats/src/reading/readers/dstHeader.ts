import {
  createThread,
  parseHexColor,
  type PatternMetadata,
  type PatternThread,
} from '@tambour/pattern';

import { cleanLabel, createMetadata, decodeText } from '../headerText';

export const DST_HEADER_LENGTH = 512;

const TERMINATOR = '\x1A';

export interface DstHeader {
  metadata: PatternMetadata;
  /** From the `TC:` lines of the extended header. */
  threads: (PatternThread | undefined)[];
  /** The `ST:` value, or 0. */
  declaredRecordCount: number;
  /** The offset after the header's text, where its padding starts. */
  textLength: number;
}

/** Parses the `KK:value` lines that DST, DSB, DSZ and GT share. No text makes it fail. */
export function parseDstHeader(bytes: Uint8Array): DstHeader {
  // Windows-1252 decodes one character per byte, so string indexes are file offsets.
  const text = cutHeaderText(decodeText(bytes.subarray(0, DST_HEADER_LENGTH)));
  const lines = text.split(/[\r\n]/);
  const listValues = (key: string): string[] =>
    lines.filter((line) => line.startsWith(`${key}:`)).map((line) => line.slice(3));
  const getValue = (key: string): string | null => cleanLabel(listValues(key)[0] ?? '');
  return {
    metadata: createMetadata({
      name: getValue('LA'),
      author: getValue('AU'),
      copyright: getValue('CP'),
    }),
    threads: listValues('TC').map(parseThreadLine),
    declaredRecordCount: Number(getValue('ST')) || 0,
    textLength: text.length,
  };
}

/**
 * The text runs through the last standard line, `PD:`, any extended lines and the terminator.
 * Searching for the terminator alone could find a record byte in a header that lacks one.
 */
function cutHeaderText(text: string): string {
  const throughLastLine = /^[^]*?[\r\n]PD:[^\r\n\x1A]*(?:[\r\n]+[A-Z]{2}:[^\r\n\x1A]*)*\s*\x1A?/;
  const terminatorIndex = text.indexOf(TERMINATOR);
  return (
    throughLastLine.exec(text)?.[0] ??
    (terminatorIndex === -1 ? text : text.slice(0, terminatorIndex + 1))
  );
}

/** `#RRGGBB,description,catalogNumber`, where the literal `None` is an empty field. */
function parseThreadLine(line: string): PatternThread | undefined {
  const [hexField, name = null, code = null] = line
    .split(',')
    .map(cleanLabel)
    .map((field) => (field === 'None' ? null : field));
  const hex = parseHexColor(hexField ?? '');
  return hex === null ? undefined : createThread(hex, { name, code });
}
