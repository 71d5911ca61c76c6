import {
  UNITS_PER_MM,
  type Bounds,
  type MetadataKey,
  type PatternMetadata,
  type StitchPattern,
} from '@tambour/pattern';
import { assertFormatLimit } from './designWriteError';
import { encodeRecords } from './encodeRecords';
import type { EncodedDesign, FormatWriter } from './formatWriter';
import { fitText } from './headerText';
import type { WriteOptions } from './writeOptions';

/**
 * Centers, rounds and splits a pattern for a writer.
 * @throws DesignWriteError when the design is beyond one of `writer.limits`.
 */
export function encodeDesign(
  pattern: StitchPattern,
  { limits, metadataFields }: FormatWriter,
  { isCentered = true, defaultName }: WriteOptions,
): EncodedDesign {
  const bounds = positionBounds(pattern.bounds, isCentered);
  const { minX, minY, maxX, maxY } = bounds;
  const sideMm = Math.max(maxX - minX, maxY - minY) / UNITS_PER_MM;
  assertFormatLimit('sideMm', sideMm, limits.maxSideMm);
  // Headers store the corner's position in fields sized for a centered design.
  const originOffsetMm = Math.max(Math.abs(minX), Math.abs(minY)) / UNITS_PER_MM;
  assertFormatLimit('originOffsetMm', originOffsetMm, limits.maxSideMm / 2);
  assertFormatLimit('blockCount', pattern.blocks.length, limits.maxBlockCount);

  const records = encodeRecords(pattern, { x: minX, y: minY }, limits);
  assertFormatLimit('runCount', records.runCount, limits.maxRunCount);
  const metadata = {
    ...fitMetadata({ name: defaultName }, metadataFields),
    ...fitMetadata(pattern.metadata, metadataFields),
  };
  return { ...records, bounds, threads: pattern.threads, metadata };
}

/** The integer bounds of the written design. */
function positionBounds(bounds: Bounds, isCentered: boolean): Bounds {
  const width = Math.round(bounds.maxX - bounds.minX);
  const height = Math.round(bounds.maxY - bounds.minY);
  const minX = isCentered ? -Math.floor(width / 2) : Math.round(bounds.minX);
  const minY = isCentered ? -Math.floor(height / 2) : Math.round(bounds.minY);
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

function fitMetadata(
  metadata: PatternMetadata,
  fields: FormatWriter['metadataFields'],
): PatternMetadata {
  const fitted: PatternMetadata = {};
  for (const key of Object.keys(metadata) as MetadataKey[]) {
    const field = fields[key];
    const text = field && fitText(metadata[key] ?? '', field);
    if (text) fitted[key] = text;
  }
  return fitted;
}
