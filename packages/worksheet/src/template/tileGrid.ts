import type { SizeMm } from '@tambour/pattern';

import { getPageSize, POINTS_PER_MM, type PaperSize } from '../paper';
import type { Rect } from './shapes';

export const MAX_TEMPLATE_PAGE_COUNT = 60;

/** Adjacent pages both show a strip of this width. */
export const OVERLAP_POINTS = 15 * POINTS_PER_MM;

/** Home printers cannot print the outer 6 mm or so; the heading and the ruler need the rest. */
const MARGIN_POINTS = { side: 24, top: 66, bottom: 74 };
/** Thread extends beyond the needle points. */
const THREAD_PADDING_MM = 1;

export interface TileGrid {
  /** The part of each page that shows the design. */
  frame: Rect;
  columnCount: number;
  rowCount: number;
}

export interface Tile {
  columnIndex: number;
  rowIndex: number;
  /** The design's center in this page's coordinates; it may lie outside the page. */
  centerX: number;
  centerY: number;
}

function countTiles(lengthMm: number, frameLength: number): number {
  const length = (lengthMm + 2 * THREAD_PADDING_MM) * POINTS_PER_MM;
  return Math.max(1, Math.ceil((length - OVERLAP_POINTS) / (frameLength - OVERLAP_POINTS)));
}

/**
 * The fewest pages that hold the design; a hoop never adds any. Pages are always portrait, because
 * the print dialogs start in portrait and would scale a landscape page to fit.
 */
export function createTileGrid({ widthMm, heightMm }: SizeMm, paperSize: PaperSize): TileGrid {
  const { width, height } = getPageSize(paperSize);
  const { side, top, bottom } = MARGIN_POINTS;
  const frame = { x: side, y: top, width: width - 2 * side, height: height - top - bottom };
  return {
    frame,
    columnCount: countTiles(widthMm, frame.width),
    rowCount: countTiles(heightMm, frame.height),
  };
}

export function countTemplatePages(size: SizeMm, paperSize: PaperSize): number {
  const { columnCount, rowCount } = createTileGrid(size, paperSize);
  return columnCount * rowCount;
}

/** The size in points of all frames, taped together. */
export function getAssembledSize({ frame, columnCount, rowCount }: TileGrid): {
  width: number;
  height: number;
} {
  return {
    width: columnCount * (frame.width - OVERLAP_POINTS) + OVERLAP_POINTS,
    height: rowCount * (frame.height - OVERLAP_POINTS) + OVERLAP_POINTS,
  };
}

/** In reading order, with the design centered on the assembled pages. */
export function listTiles(grid: TileGrid): Tile[] {
  const { frame, columnCount, rowCount } = grid;
  const { width, height } = getAssembledSize(grid);
  return Array.from({ length: columnCount * rowCount }, (_, pageIndex) => {
    const columnIndex = pageIndex % columnCount;
    const rowIndex = Math.floor(pageIndex / columnCount);
    return {
      columnIndex,
      rowIndex,
      centerX: frame.x + width / 2 - columnIndex * (frame.width - OVERLAP_POINTS),
      centerY: frame.y + height / 2 - rowIndex * (frame.height - OVERLAP_POINTS),
    };
  });
}
