import type { StitchPattern } from '@tambour/pattern';
import type { FormatId } from '../registry/formatEntry';
import { encodeDesign } from './encodeDesign';
import { getWriter } from './exportFormats';
import type { WriteOptions } from './writeOptions';

/** @throws DesignWriteError when the design is beyond a hard limit of the format. */
export function writeDesign(
  pattern: StitchPattern,
  formatId: FormatId,
  options: WriteOptions = {},
): Uint8Array {
  const writer = getWriter(formatId, options);
  return writer.write(encodeDesign(pattern, writer, options), options.createdAt ?? new Date());
}
