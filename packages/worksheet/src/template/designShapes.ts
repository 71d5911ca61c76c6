import type { SizeMm } from '@tambour/pattern';

import { POINTS_PER_MM, PRINT_COLORS } from '../paper';
import type { Printout } from '../printout';
import {
  createCenteredRect,
  createPath,
  formatEllipsePath,
  formatLinePath,
  formatNumbers,
  formatRectPath,
  type PathStyle,
  type Rect,
  type Shape,
} from './shapes';
import { getAssembledSize, OVERLAP_POINTS, type Tile, type TileGrid } from './tileGrid';

const { paper, text, textMuted, accent } = PRINT_COLORS;

const CENTER_RING_DIAMETER = 14;
const ARROW = { width: 12, height: 18, gap: 6 };
const OVERLAP_MARK_DIAMETER = 12;
const HALO_WIDTH = 1.2;

/** Draws a white line under the path, so that it shows on dark stitches. */
function createHaloedPath(data: string, style: PathStyle): Shape[] {
  return [
    createPath(data, { strokeHex: paper, strokeWidth: style.strokeWidth + HALO_WIDTH }),
    createPath(data, style),
  ];
}

function getCenteredRect({ centerX, centerY }: Tile, { widthMm, heightMm }: SizeMm): Rect {
  return createCenteredRect(centerX, centerY, widthMm * POINTS_PER_MM, heightMm * POINTS_PER_MM);
}

function createHoopOutline({ hoop }: Printout, tile: Tile): Shape[] {
  if (hoop === null) return [];
  const formatPath = hoop.shape === 'oval' ? formatEllipsePath : formatRectPath;
  const data = formatPath(getCenteredRect(tile, hoop));
  return createHaloedPath(data, { strokeHex: accent, strokeWidth: 1.2 });
}

/** The axes run to the frame, where they can be lined up with the marks on the hoop. */
function createCrosshair({ frame }: TileGrid, { centerX, centerY }: Tile): Shape[] {
  const ring = createCenteredRect(centerX, centerY, CENTER_RING_DIAMETER, CENTER_RING_DIAMETER);
  const data = [
    formatLinePath(frame.x, centerY, frame.width, 0),
    formatLinePath(centerX, frame.y, 0, frame.height),
    formatEllipsePath(ring),
  ].join(' ');
  return createHaloedPath(data, { strokeHex: text, strokeWidth: 0.5 });
}

/** On the vertical axis just above the design, or over its top when the frame ends there. */
function createUpArrow({ size }: Printout, grid: TileGrid, { centerX, centerY }: Tile): Shape[] {
  const { width, height, gap } = ARROW;
  const designRadius = Math.max((size.heightMm * POINTS_PER_MM) / 2, CENTER_RING_DIAMETER);
  const tipY = centerY - Math.min(designRadius + gap + height, getAssembledSize(grid).height / 2);
  const [right, notch, left] = [
    formatNumbers(centerX + width / 2, tipY + height),
    formatNumbers(centerX, tipY + height * 0.75),
    formatNumbers(centerX - width / 2, tipY + height),
  ];
  const data = `M${formatNumbers(centerX, tipY)} L${right} L${notch} L${left} Z`;
  return createHaloedPath(data, { fillHex: text, strokeHex: text, strokeWidth: 0.5 });
}

function formatOverlapMarkPath(x: number, y: number): string {
  const diameter = OVERLAP_MARK_DIAMETER;
  return [
    formatEllipsePath(createCenteredRect(x, y, diameter, diameter)),
    formatLinePath(x - diameter / 2, y - diameter / 2, diameter, diameter),
    formatLinePath(x - diameter / 2, y + diameter / 2, diameter, -diameter),
  ].join(' ');
}

/** For each adjacent page: a dashed line where its frame ends, and two marks that it also has. */
function createOverlapMarks(grid: TileGrid, { columnIndex, rowIndex }: Tile): Shape[] {
  const { x, y, width, height } = grid.frame;
  const linePaths: string[] = [];
  const markPaths: string[] = [];
  const markFractions = [0.2, 0.8];

  function addColumnOverlap(edgeX: number, inset: number): void {
    linePaths.push(formatLinePath(edgeX + inset, y, 0, height));
    for (const fraction of markFractions) {
      markPaths.push(formatOverlapMarkPath(edgeX + inset / 2, y + height * fraction));
    }
  }

  function addRowOverlap(edgeY: number, inset: number): void {
    linePaths.push(formatLinePath(x, edgeY + inset, width, 0));
    for (const fraction of markFractions) {
      markPaths.push(formatOverlapMarkPath(x + width * fraction, edgeY + inset / 2));
    }
  }

  if (columnIndex > 0) addColumnOverlap(x, OVERLAP_POINTS);
  if (columnIndex < grid.columnCount - 1) addColumnOverlap(x + width, -OVERLAP_POINTS);
  if (rowIndex > 0) addRowOverlap(y, OVERLAP_POINTS);
  if (rowIndex < grid.rowCount - 1) addRowOverlap(y + height, -OVERLAP_POINTS);

  const lineStyle = { strokeHex: textMuted, strokeWidth: 0.6, dashLengths: [5, 4] };
  return [
    ...linePaths.flatMap((data) => createHaloedPath(data, lineStyle)),
    ...markPaths.flatMap((data) => createHaloedPath(data, { strokeHex: text, strokeWidth: 0.6 })),
  ];
}

/** Everything inside one page's frame, at exactly 100%. */
export function createDesignShapes(printout: Printout, grid: TileGrid, tile: Tile): Shape[] {
  return [
    { kind: 'picture', ...getCenteredRect(tile, printout.picture) },
    ...createHoopOutline(printout, tile),
    ...createOverlapMarks(grid, tile),
    ...createCrosshair(grid, tile),
    ...createUpArrow(printout, grid, tile),
  ];
}
