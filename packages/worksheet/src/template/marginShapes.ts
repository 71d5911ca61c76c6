import { formatSize, MM_PER_INCH } from '@tambour/pattern';

import { POINTS_PER_MM, PRINT_COLORS } from '../paper';
import { describeHoop, describeRotation, joinParts, type Printout } from '../printout';
import {
  createPath,
  formatLinePath,
  formatRectPath,
  type Rect,
  type Shape,
  type TextStyle,
} from './shapes';
import { layOutText, replaceMissingGlyphs, type FontMetrics } from './textLayout';
import { getAssembledSize, type Tile, type TileGrid } from './tileGrid';

const { text, textMuted, rule, warning } = PRINT_COLORS;

const TITLE_STYLE: TextStyle = { size: 14, weight: 'bold', fillHex: text };
const STRONG_STYLE: TextStyle = { size: 9, weight: 'bold', fillHex: text };
const WARNING_STYLE: TextStyle = { ...STRONG_STYLE, fillHex: warning };
const NOTE_STYLE: TextStyle = { size: 8.5, weight: 'regular', fillHex: textMuted };

const LINE_HEIGHT = 11.5;
const PAGE_LABEL_WIDTH = 130;
const RULER_BLOCK_WIDTH = 194;
const UNPRINTABLE_TITLE_FALLBACK = 'Embroidery design';

const RULER_SCALES = [
  { label: '50 mm', tickCount: 50, tickSpacingMm: 1, majorInterval: 10, direction: -1 },
  { label: '2 in', tickCount: 16, tickSpacingMm: MM_PER_INCH / 8, majorInterval: 8, direction: 1 },
];

function getPrintableTitle(title: string, metrics: FontMetrics): string {
  const hasOnlyExtensionLeft = /^[…\s]*(\.\w+)?$/.test(replaceMissingGlyphs(title, metrics));
  return hasOnlyExtensionLeft ? UNPRINTABLE_TITLE_FALLBACK : title;
}

function createHeading(printout: Printout, frame: Rect, metrics: FontMetrics): Shape[] {
  const { size, units, rotationDegrees, hoop } = printout;
  const subtitle = joinParts([
    formatSize(size, units),
    describeRotation(rotationDegrees),
    hoop && `Hoop: ${describeHoop(hoop)}`,
  ]);
  const title = getPrintableTitle(printout.title, metrics);
  const line = { x: frame.x, maxWidth: frame.width - PAGE_LABEL_WIDTH };
  return [
    layOutText(title, TITLE_STYLE, { ...line, y: frame.y - 24 }, metrics),
    layOutText(subtitle, NOTE_STYLE, { ...line, y: frame.y - 10 }, metrics),
  ];
}

function createPageLabel(grid: TileGrid, tile: Tile, metrics: FontMetrics): Shape[] {
  const { frame, columnCount, rowCount } = grid;
  const { rowIndex, columnIndex } = tile;
  const pageCount = columnCount * rowCount;
  const [label, note] =
    pageCount === 1
      ? ['Actual size', 'Tambour']
      : [
          `Page ${rowIndex * columnCount + columnIndex + 1} of ${pageCount}`,
          `Row ${rowIndex + 1}, column ${columnIndex + 1}`,
        ];
  const line = { x: frame.x + frame.width, alignment: 'end' } as const;
  return [
    layOutText(label, STRONG_STYLE, { ...line, y: frame.y - 24 }, metrics),
    layOutText(note, NOTE_STYLE, { ...line, y: frame.y - 10 }, metrics),
  ];
}

/** Millimeters above one baseline and eighths of an inch below it. */
function createRuler(x: number, y: number, metrics: FontMetrics): Shape[] {
  return RULER_SCALES.flatMap(({ label, tickCount, tickSpacingMm, majorInterval, direction }) => {
    const tickSpacing = tickSpacingMm * POINTS_PER_MM;
    const length = tickCount * tickSpacing;
    const tickPaths = Array.from({ length: tickCount + 1 }, (_, index) => {
      const isMajor = index % majorInterval === 0;
      const isMiddle = index % (majorInterval / 2) === 0;
      const tickLength = isMajor ? 12 : isMiddle ? 8 : 4.5;
      return formatLinePath(x + index * tickSpacing, y, 0, direction * tickLength);
    });
    const data = [formatLinePath(x, y, length, 0), ...tickPaths].join(' ');
    return [
      createPath(data, { strokeHex: text, strokeWidth: 0.5 }),
      layOutText(label, STRONG_STYLE, { x: x + length + 5, y: y + 3 + direction * 8 }, metrics),
    ];
  });
}

function describeHoopOutline({ hoop }: Printout, grid: TileGrid): string {
  if (hoop === null) return '';
  const { width, height } = getAssembledSize(grid);
  if (hoop.widthMm * POINTS_PER_MM > width || hoop.heightMm * POINTS_PER_MM > height) {
    return 'The hoop’s outline runs off the paper.';
  }
  return `The outline is the ${hoop.isApproximate ? 'approximate ' : ''}sewing area.`;
}

function createInstructions(printout: Printout, grid: TileGrid, metrics: FontMetrics): Shape[] {
  const { frame, columnCount, rowCount } = grid;
  const lines: [string, TextStyle][] = [
    ['Print at 100%, not “Fit to page”. Then check the ruler.', STRONG_STYLE],
    [`The arrow points to the top. ${describeHoopOutline(printout, grid)}`, NOTE_STYLE],
  ];
  if (columnCount * rowCount > 1) {
    lines.push([
      'Print one-sided. Cut along the frame, overlap the round marks and tape.',
      NOTE_STYLE,
    ]);
  }
  if (printout.warning !== null) lines.push([printout.warning, WARNING_STYLE]);

  const x = frame.x + RULER_BLOCK_WIDTH;
  const firstBaseline = frame.y + frame.height + 17;
  return lines.map(([line, style], index) =>
    layOutText(line, style, { x, y: firstBaseline + index * LINE_HEIGHT }, metrics),
  );
}

/** The frame and everything around it: heading, page label, check ruler and instructions. */
export function createMarginShapes(
  printout: Printout,
  grid: TileGrid,
  tile: Tile,
  metrics: FontMetrics,
): Shape[] {
  const { frame } = grid;
  return [
    createPath(formatRectPath(frame), { strokeHex: rule, strokeWidth: 0.75 }),
    ...createHeading(printout, frame, metrics),
    ...createPageLabel(grid, tile, metrics),
    ...createRuler(frame.x, frame.y + frame.height + 23, metrics),
    ...createInstructions(printout, grid, metrics),
  ];
}
