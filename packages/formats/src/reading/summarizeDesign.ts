import { getSizeMm, type SizeMm, type StitchPattern } from '@tambour/pattern';

import type { PreviewResult, StitchResult } from './readerResult';

interface DesignSummary extends Pick<StitchPattern, 'stitchCount' | 'threads' | 'metadata'> {
  size: SizeMm;
}

/** The values that a design with stitches and a preview-only design both have. */
export function summarizeDesign(result: StitchResult | PreviewResult): DesignSummary {
  if (result.outcome === 'previewOnly') {
    const { widthMm, heightMm, stitchCount, threads, metadata } = result.preview;
    return { size: { widthMm, heightMm }, stitchCount, threads, metadata };
  }
  const { bounds, stitchCount, threads, metadata } = result.pattern;
  return { size: getSizeMm(bounds), stitchCount, threads, metadata };
}
