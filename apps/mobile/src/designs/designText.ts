import { parseFileName } from '@tambour/formats';
import { formatQuantity } from '@tambour/pattern';

import type { Tone } from '../theme/colors';
import type { Design, ParseState } from '../types/design';

export const DAMAGED_FILE_MESSAGE = 'File may be damaged.';

export const PARSE_STATE_TAGS: Record<ParseState, { label: string; tone: Tone } | null> = {
  parsed: null,
  damaged: { label: 'May be damaged', tone: 'warning' },
  previewOnly: { label: 'Preview only', tone: 'neutral' },
  failed: { label: 'File missing', tone: 'error' },
};

/** Why the controls that need stitches are disabled for a preview-only design. */
export function describePreviewOnly({ formatId }: Pick<Design, 'formatId'>): string {
  return `This ${formatId.toUpperCase()} file keeps its stitches in a protected format. To see or convert them, export it as PES or DST from Wilcom or Hatch.`;
}

export function formatStitchCount({
  stitchCount,
  parseState,
}: Pick<Design, 'stitchCount' | 'parseState'>): string {
  const quantity = formatQuantity(stitchCount, 'stitch', 'stitches');
  return parseState === 'previewOnly' ? `${quantity} (includes jumps)` : quantity;
}

/** The display name without a trailing `.pes` or the like, for naming files made from the design. */
export function getDisplayBaseName({
  displayName,
  fileName,
}: Pick<Design, 'displayName' | 'fileName'>): string {
  const { baseName, extension } = parseFileName(displayName);
  return extension === parseFileName(fileName).extension ? baseName : displayName;
}
