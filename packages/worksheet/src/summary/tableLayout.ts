export type TableDensity = 'wide' | 'medium' | 'narrow' | 'dense';

export interface TableLayout {
  density: TableDensity;
  columnCount: number;
  /** True when the table leaves so little height that the figures stand beside the picture. */
  isPictureSmall: boolean;
  /** The number of rows on each page. */
  pageRowCounts: number[];
}

/** Rows have a fixed height, so the page count does not depend on the print engine's fonts. */
export const ROW_HEIGHT_POINTS: Record<TableDensity, number> = {
  wide: 22,
  medium: 23,
  narrow: 19,
  dense: 14.5,
};

/** In order of preference. Each limit fits Letter, the shorter paper, under the tallest heading. */
const SINGLE_PAGE_LAYOUTS = [
  { maxRowCount: 14, density: 'wide', columnCount: 1, isPictureSmall: false },
  { maxRowCount: 30, density: 'medium', columnCount: 2, isPictureSmall: false },
  { maxRowCount: 51, density: 'narrow', columnCount: 3, isPictureSmall: false },
  { maxRowCount: 69, density: 'narrow', columnCount: 3, isPictureSmall: true },
  { maxRowCount: 102, density: 'dense', columnCount: 3, isPictureSmall: true },
] as const;

/** A table that needs a second page anyway returns to legible rows and a large picture. */
const MULTI_PAGE_LAYOUT = SINGLE_PAGE_LAYOUTS[2];
const CONTINUATION_PAGE_ROW_COUNT = 96;

export function chooseTableLayout(rowCount: number): TableLayout {
  const { maxRowCount, ...layout } =
    SINGLE_PAGE_LAYOUTS.find((candidate) => rowCount <= candidate.maxRowCount) ?? MULTI_PAGE_LAYOUT;
  const pageRowCounts = [Math.min(rowCount, maxRowCount)];
  for (let index = maxRowCount; index < rowCount; index += CONTINUATION_PAGE_ROW_COUNT) {
    pageRowCounts.push(Math.min(rowCount - index, CONTINUATION_PAGE_ROW_COUNT));
  }
  return { ...layout, pageRowCounts };
}
