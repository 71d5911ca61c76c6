import type { Point } from './bounds';
import { CommandKind, UNITS_PER_MM, type StitchPattern } from './stitchPattern';

/** The side of the square in which needle points are counted. */
const HIGH_DENSITY_WINDOW_MM = 1.5;
/** A window with this many needle points or more is dense. */
const HIGH_DENSITY_POINT_COUNT = 40;

/** A window is 3 × 3 cells, centered on the cell of a needle point. */
const CELL_SIZE = (HIGH_DENSITY_WINDOW_MM * UNITS_PER_MM) / 3;
/** Limits the grid to 16 MB. Beyond this many cells (2,047 mm), coordinates wrap around. */
const MAX_CELLS_PER_AXIS = 4094;
const MAX_CELL_POINT_COUNT = 255;
/** Dense points in the same or adjacent tiles of this size belong to one region. */
const TILE_SIZE = 2 * UNITS_PER_MM;

/** The needle point with the fullest window in a tile or region. */
interface DensityPeak extends Point {
  pointCount: number;
}

/** The densest needle point of each connected dense region, densest first. Linear time. */
export function findHighDensityRegions(pattern: StitchPattern): Point[] {
  const { x, y, bounds } = pattern;
  const { minX, minY } = bounds;
  // The spare column keeps the last tile of a row from being adjacent to the first of the next.
  const tileStride = Math.floor((bounds.maxX - minX) / TILE_SIZE) + 2;
  const peaksByTile = new Map<number, DensityPeak>();
  forEachDensePoint(pattern, (index, pointCount) => {
    const tileRow = Math.floor((y[index] - minY) / TILE_SIZE);
    const tile = tileRow * tileStride + Math.floor((x[index] - minX) / TILE_SIZE);
    if (pointCount > (peaksByTile.get(tile)?.pointCount ?? 0)) {
      peaksByTile.set(tile, { x: x[index], y: y[index], pointCount });
    }
  });
  return mergeAdjacentTiles(peaksByTile, tileStride)
    .sort((left, right) => right.pointCount - left.pointCount)
    .map((peak) => ({ x: peak.x, y: peak.y }));
}

/** Visits one needle point of each cell whose window is dense. */
function forEachDensePoint(
  { x, y, kinds, bounds }: StitchPattern,
  onDensePoint: (commandIndex: number, windowPointCount: number) => void,
): void {
  const { minX, minY } = bounds;
  const { stitch } = CommandKind;
  const { floor } = Math;
  const commandCount = kinds.length;
  const columnCount = getCellCount(bounds.maxX - minX);
  const rowCount = getCellCount(bounds.maxY - minY);
  // A border of empty cells gives every occupied cell eight neighbors.
  const stride = columnCount + 2;
  const grid = new Uint8Array(stride * (rowCount + 2));
  // Set only for the first needle point of each cell, so that each window is summed once.
  const cellsByCommand = new Uint32Array(commandCount);

  for (let index = 0; index < commandCount; index++) {
    if (kinds[index] !== stitch) continue;
    const column = floor((x[index] - minX) / CELL_SIZE) % columnCount;
    const row = floor((y[index] - minY) / CELL_SIZE) % rowCount;
    const cell = (row + 1) * stride + column + 1;
    const pointCount = grid[cell];
    if (pointCount === 0) cellsByCommand[index] = cell;
    if (pointCount < MAX_CELL_POINT_COUNT) grid[cell] = pointCount + 1;
  }

  for (let index = 0; index < commandCount; index++) {
    const centerCell = cellsByCommand[index];
    if (centerCell === 0) continue;
    let pointCount = 0;
    for (let cell = centerCell - stride; cell <= centerCell + stride; cell += stride) {
      pointCount += grid[cell - 1] + grid[cell] + grid[cell + 1];
    }
    if (pointCount >= HIGH_DENSITY_POINT_COUNT) onDensePoint(index, pointCount);
  }
}

function getCellCount(length: number): number {
  return Math.min(Math.floor(length / CELL_SIZE) + 1, MAX_CELLS_PER_AXIS);
}

/** Flood-fills each group of adjacent tiles and returns its highest peak. */
function mergeAdjacentTiles(
  peaksByTile: ReadonlyMap<number, DensityPeak>,
  tileStride: number,
): DensityPeak[] {
  const neighborOffsets = [-tileStride, 0, tileStride].flatMap((row) => [row - 1, row, row + 1]);
  const visitedTiles = new Set<number>();
  const regionPeaks: DensityPeak[] = [];
  for (const [startTile, startPeak] of peaksByTile) {
    if (visitedTiles.has(startTile)) continue;
    let regionPeak = startPeak;
    const pendingTiles = [startTile];
    for (let tile = pendingTiles.pop(); tile !== undefined; tile = pendingTiles.pop()) {
      const peak = peaksByTile.get(tile);
      if (peak === undefined || visitedTiles.has(tile)) continue;
      visitedTiles.add(tile);
      if (peak.pointCount > regionPeak.pointCount) regionPeak = peak;
      for (const offset of neighborOffsets) pendingTiles.push(tile + offset);
    }
    regionPeaks.push(regionPeak);
  }
  return regionPeaks;
}
