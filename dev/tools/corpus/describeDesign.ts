import { createHash } from 'node:crypto';

import {
  DesignReadError,
  readDesign,
  summarizeDesign,
  type DesignReadErrorCode,
  type DesignReadResult,
  type FormatId,
} from '@tambour/formats';
import { CommandKind, type StitchPattern } from '@tambour/pattern';

/** The fields of the corpus manifest's `expected` object, with the format and a refusal's code. */
export interface DesignDescription {
  format: FormatId | null;
  outcome: DesignReadResult['outcome'] | 'empty' | 'unsupported';
  errorCode?: DesignReadErrorCode;
  stitchCount?: number;
  widthMm?: number;
  heightMm?: number;
  colorBlockCount?: number;
  stitchSha256?: string;
  threadHexes?: string[];
  hasAssumedColors?: boolean;
  name?: string;
  author?: string;
}

/** Returns a refusal instead of throwing it. Any other error is a fault and propagates. */
export function readOrRefuse(
  bytes: Uint8Array,
  fileName: string,
): DesignReadResult | DesignReadError {
  try {
    return readDesign(bytes, fileName);
  } catch (error) {
    if (error instanceof DesignReadError) return error;
    throw error;
  }
}

export function describeDesign(result: DesignReadResult | DesignReadError): DesignDescription {
  if (result instanceof DesignReadError) {
    const outcome = result.code === 'empty' ? 'empty' : 'unsupported';
    return { format: null, outcome, errorCode: result.code };
  }
  const { size, stitchCount, threads, metadata } = summarizeDesign(result);
  return {
    format: result.formatId,
    outcome: result.outcome,
    stitchCount,
    ...size,
    colorBlockCount: threads.length,
    stitchSha256: result.outcome === 'previewOnly' ? undefined : hashStitches(result.pattern),
    threadHexes: threads.map((thread) => thread.hex),
    hasAssumedColors: threads.some((thread) => thread.isAssumed),
    name: metadata.name,
    author: metadata.author,
  };
}

/** SHA-256 of the needle points relative to the first, as pairs of little-endian int32. */
function hashStitches({ x, y, kinds, stitchCount }: StitchPattern): string {
  const points = Buffer.alloc(stitchCount * 8);
  const firstIndex = kinds.indexOf(CommandKind.stitch);
  let offset = 0;
  kinds.forEach((kind, index) => {
    if (kind !== CommandKind.stitch) return;
    offset = points.writeInt32LE(Math.round(x[index] - x[firstIndex]), offset);
    offset = points.writeInt32LE(Math.round(y[index] - y[firstIndex]), offset);
  });
  return createHash('sha256').update(points).digest('hex');
}
