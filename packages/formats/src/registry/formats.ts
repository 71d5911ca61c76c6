import type { FormatEntry, FormatId } from './formatEntry';
import { WRITABLE_FORMATS } from './writableFormats';

const FORMATS: readonly FormatEntry[] = [...WRITABLE_FORMATS];

export function listFormats(): readonly FormatEntry[] {
  return FORMATS;
}

export function getFormat(formatId: FormatId): FormatEntry {
  const format = FORMATS.find(({ id }) => id === formatId);
  if (!format) throw new RangeError(`formatId ${formatId} is not registered.`);
  return format;
}
