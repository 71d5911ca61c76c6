import { readDesign, summarizeDesign, type DesignReadResult } from '@tambour/formats';
import { createFitOutline, createSizeOutline, type FitOutline } from '@tambour/hoops';
import type { PatternThread } from '@tambour/pattern';

import type { DesignContent, DesignThread, ParseState } from '../types/design';
import type { DesignRow } from './designRow';

/** Everything that is derived from a source file. */
export interface ParsedSource {
  content: DesignContent;
  columns: Partial<DesignRow>;
  threads: DesignThread[];
  fitOutline: FitOutline;
}

/** @throws DesignReadError */
export function parseSource(bytes: Uint8Array, fileName: string): ParsedSource {
  const result = readDesign(bytes, fileName);
  if (result.outcome === 'previewOnly') {
    const { preview } = result;
    return {
      content: { kind: 'picture', imageBytes: preview.imageBytes },
      columns: createColumns(result),
      threads: createThreads(preview.threads, preview.threadStitchCounts),
      fitOutline: createSourceOutline(result),
    };
  }
  const { pattern } = result;
  return {
    content: { kind: 'stitches', pattern },
    columns: createColumns(result),
    threads: createThreads(
      pattern.threads,
      pattern.blocks.map((block) => block.stitchCount),
    ),
    fitOutline: createSourceOutline(result),
  };
}

export function getParseState({
  outcome,
}: Pick<DesignReadResult, 'outcome'>): Exclude<ParseState, 'failed'> {
  return outcome === 'design' ? 'parsed' : outcome;
}

export function createSourceOutline(result: DesignReadResult): FitOutline {
  return result.outcome === 'previewOnly'
    ? createSizeOutline(result.preview)
    : createFitOutline(result.pattern);
}

function createColumns(result: DesignReadResult): Partial<DesignRow> {
  const { size, stitchCount, threads, metadata } = summarizeDesign(result);
  const pattern = result.outcome === 'previewOnly' ? null : result.pattern;
  return {
    format_id: result.formatId,
    parse_state: getParseState(result),
    width_mm: size.widthMm,
    height_mm: size.heightMm,
    stitch_count: stitchCount,
    jump_count: pattern?.jumpCount ?? 0,
    trim_count: pattern?.trimCount ?? 0,
    color_change_count: Math.max(threads.length - 1, 0),
    metadata: JSON.stringify(metadata),
  };
}

function createThreads(
  sources: readonly PatternThread[],
  stitchCounts: readonly (number | null)[],
): DesignThread[] {
  return sources.map((source, index) => ({
    index,
    stitchCount: stitchCounts[index] ?? null,
    source,
    override: null,
    match: null,
  }));
}
