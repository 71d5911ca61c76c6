import { MM_PER_INCH } from '@tambour/pattern';

export type PaperSize = 'A4' | 'Letter';

export interface PageSizePoints {
  width: number;
  height: number;
}

export const POINTS_PER_MM = 72 / MM_PER_INCH;

/** Whole points, because Android's print module takes integers. */
const PAGE_SIZES: Record<PaperSize, PageSizePoints> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export function getPageSize(paperSize: PaperSize): PageSizePoints {
  return PAGE_SIZES[paperSize];
}

/** Paper is white in both themes, so these colors do not follow the app's theme. */
export const PRINT_COLORS = {
  paper: '#FFFFFF',
  text: '#1F1B16',
  textMuted: '#6B6359',
  rule: '#CFC8BC',
  accent: '#35418F',
  warning: '#B9261F',
} as const;
