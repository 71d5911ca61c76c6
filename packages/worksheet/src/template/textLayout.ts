import type { TextShape, TextStyle } from './shapes';

export interface FontMetrics {
  measureText(text: string, style: TextStyle): number;
  hasGlyph(character: string): boolean;
}

const ELLIPSIS = '…';
const ALIGNMENT_FRACTIONS = { start: 0, end: 1 };

interface TextPlacement {
  x: number;
  y: number;
  alignment?: keyof typeof ALIGNMENT_FRACTIONS;
  maxWidth?: number;
}

/** A PDF has no fallback fonts, so each run of characters without a glyph becomes an ellipsis. */
export function replaceMissingGlyphs(text: string, metrics: FontMetrics): string {
  return [...text.normalize('NFC').replace(/\s+/g, ' ')]
    .map((character) => (metrics.hasGlyph(character) ? character : ELLIPSIS))
    .join('')
    .replace(/…( ?…)+/g, ELLIPSIS);
}

function truncateText(
  text: string,
  style: TextStyle,
  maxWidth: number,
  metrics: FontMetrics,
): string {
  if (metrics.measureText(text, style) <= maxWidth) return text;
  let truncatedText = '';
  let width = metrics.measureText(ELLIPSIS, style);
  for (const character of text) {
    width += metrics.measureText(character, style);
    if (width > maxWidth) break;
    truncatedText += character;
  }
  return truncatedText.trimEnd() + ELLIPSIS;
}

/** One line of text that the embedded fonts can draw, aligned at `x` and cut off at `maxWidth`. */
export function layOutText(
  text: string,
  style: TextStyle,
  { x, y, alignment = 'start', maxWidth = Infinity }: TextPlacement,
  metrics: FontMetrics,
): TextShape {
  const line = truncateText(replaceMissingGlyphs(text, metrics), style, maxWidth, metrics);
  const offset = metrics.measureText(line, style) * ALIGNMENT_FRACTIONS[alignment];
  return { kind: 'text', text: line, x: x - offset, y, ...style };
}
