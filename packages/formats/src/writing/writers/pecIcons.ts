import { CommandKind, getBoundsCenter } from '@tambour/pattern';
import type { EncodedDesign } from '../formatWriter';

export const ICON_STRIDE = 6;
export const ICON_HEIGHT = 38;
const ICON_WIDTH = ICON_STRIDE * 8;
const ICON_LENGTH = ICON_STRIDE * ICON_HEIGHT;
/** The drawing is centered, and spans at most the pixels x 4 to 43 and y 4 to 33. */
const DRAWING_SPAN_X = 39;
const DRAWING_SPAN_Y = 29;

const FRAME_TOP_ROWS = [
  [0x00, 0x00, 0x00, 0x00, 0x00, 0x00],
  [0xf0, 0xff, 0xff, 0xff, 0xff, 0x0f],
  [0x08, 0x00, 0x00, 0x00, 0x00, 0x10],
  [0x04, 0x00, 0x00, 0x00, 0x00, 0x20],
];
const FRAME_SIDE_ROW = [0x02, 0x00, 0x00, 0x00, 0x00, 0x40];
const FRAME = [
  ...FRAME_TOP_ROWS,
  ...Array.from({ length: ICON_HEIGHT - 2 * FRAME_TOP_ROWS.length }, () => FRAME_SIDE_ROW),
  ...[...FRAME_TOP_ROWS].reverse(),
].flat();

/** The 1-bit pictures of the machine's file list: the whole design, then one per block. */
export function drawPecIcons({ dx, dy, kinds, bounds, threads }: EncodedDesign): Uint8Array {
  const { stitch, colorChange } = CommandKind;
  const recordCount = kinds.length;
  const icons = new Uint8Array((threads.length + 1) * ICON_LENGTH);
  const scale = Math.min(
    DRAWING_SPAN_X / Math.max(bounds.maxX - bounds.minX, 1),
    DRAWING_SPAN_Y / Math.max(bounds.maxY - bounds.minY, 1),
  );
  // Each table gives the pixel of a coordinate that is measured from the corner of the bounds.
  const center = getBoundsCenter(bounds);
  const columns = buildPixelTable(center.x - bounds.minX, scale, ICON_WIDTH);
  const rows = buildPixelTable(center.y - bounds.minY, scale, ICON_HEIGHT);
  let icon = icons.subarray(ICON_LENGTH);
  let x = -bounds.minX;
  let y = -bounds.minY;
  let previousColumn = 0;
  let previousRow = 0;
  let isRunStart = true;

  for (let index = 0; index < recordCount; index++) {
    const kind = kinds[index];
    x += dx[index];
    y += dy[index];
    if (kind !== stitch) {
      if (kind === colorChange) icon = icon.subarray(ICON_LENGTH);
      isRunStart = true;
      continue;
    }
    const column = columns[x];
    const row = rows[y];
    if (isRunStart) {
      drawLine(icon, column, row, 0, 0);
      isRunStart = false;
    } else if (column !== previousColumn || row !== previousRow) {
      drawLine(icon, column, row, previousColumn - column, previousRow - row);
    }
    previousColumn = column;
    previousRow = row;
  }

  for (let offset = icons.length - 1; offset >= 0; offset--) {
    icons[offset] |= FRAME[offset % ICON_LENGTH];
    icons[offset % ICON_LENGTH] |= icons[offset];
  }
  return icons;
}

function buildPixelTable(halfSide: number, scale: number, pixelCount: number): Uint8Array {
  const pixels = new Uint8Array(halfSide * 2 + 1);
  for (let position = 0; position < pixels.length; position++) {
    pixels[position] = (position - halfSide) * scale + pixelCount / 2;
  }
  return pixels;
}

/** Sets the pixel at (`column`, `row`) and the line from it, short of the line's far end. */
function drawLine(icon: Uint8Array, column: number, row: number, spanX: number, spanY: number) {
  icon[row * ICON_STRIDE + (column >> 3)] |= 1 << (column & 7);
  const width = spanX < 0 ? -spanX : spanX;
  const height = spanY < 0 ? -spanY : spanY;
  const stepCount = width > height ? width : height;
  for (let step = 1; step < stepCount; step++) {
    const pixelX = (column + 0.5 + (spanX * step) / stepCount) | 0;
    const pixelY = (row + 0.5 + (spanY * step) / stepCount) | 0;
    icon[pixelY * ICON_STRIDE + (pixelX >> 3)] |= 1 << (pixelX & 7);
  }
}
