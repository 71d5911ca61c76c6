import { COMMERCIAL_FORMATS } from './commercialFormats';
import type { FormatEntry, FormatId } from './formatEntry';
import { HOME_FORMATS } from './homeFormats';
import { PREVIEW_FORMATS } from './previewFormats';
import { WRITABLE_FORMATS } from './writableFormats';

const FORMATS: readonly FormatEntry[] = [
  ...WRITABLE_FORMATS,
  ...HOME_FORMATS,
  ...COMMERCIAL_FORMATS,
  ...PREVIEW_FORMATS,
];

export function listFormats(): readonly FormatEntry[] {
  return FORMATS;
}

export function getFormat(formatId: FormatId): FormatEntry {
  const format = FORMATS.find(({ id }) => id === formatId);
  if (!format) throw new RangeError(`formatId ${formatId} is not registered.`);
  return format;
}
