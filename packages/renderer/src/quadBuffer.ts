import { Skia, VertexMode, type SkVertices } from '@shopify/react-native-skia';
import type { Point } from '@tambour/pattern';

export const MAX_QUAD_COUNT = 2048;

const QUAD_INDICES = [0, 1, 2, 2, 1, 3];

/** Four vertices per quad: both sides of its start, then both sides of its end. */
export interface QuadBuffer {
  positions: Point[];
  textureCoordinates: Point[];
  indices: number[];
}

let sharedBuffer: QuadBuffer | undefined;

function createPoints(): Point[] {
  return Array.from({ length: 4 * MAX_QUAD_COUNT }, () => ({ x: 0, y: 0 }));
}

/**
 * `MakeVertices` takes point objects and copies them, so one pool serves every mesh.
 * Its contents are valid until the caller yields.
 */
export function getQuadBuffer(): QuadBuffer {
  sharedBuffer ??= {
    positions: createPoints(),
    textureCoordinates: createPoints(),
    indices: Array.from(
      { length: 6 * MAX_QUAD_COUNT },
      (_, index) => 4 * Math.floor(index / 6) + QUAD_INDICES[index % 6],
    ),
  };
  return sharedBuffer;
}

/** Writes one quad's corners: `start - offset`, `start + offset`, `end - offset`, `end + offset`. */
export function writeQuad(
  points: Point[],
  quadIndex: number,
  startX: number,
  startY: number,
  endX: number,
  endY: number,
  offsetX: number,
  offsetY: number,
): void {
  const vertexIndex = 4 * quadIndex;
  let point = points[vertexIndex];
  point.x = startX - offsetX;
  point.y = startY - offsetY;
  point = points[vertexIndex + 1];
  point.x = startX + offsetX;
  point.y = startY + offsetY;
  point = points[vertexIndex + 2];
  point.x = endX - offsetX;
  point.y = endY - offsetY;
  point = points[vertexIndex + 3];
  point.x = endX + offsetX;
  point.y = endY + offsetY;
}

/** Copies the first `quadCount` quads into Skia; null when there are none. */
export function createVertices(buffer: QuadBuffer, quadCount: number): SkVertices | null {
  if (quadCount === 0) return null;
  return Skia.MakeVertices(
    VertexMode.Triangles,
    buffer.positions.slice(0, 4 * quadCount),
    buffer.textureCoordinates.slice(0, 4 * quadCount),
    undefined,
    buffer.indices.slice(0, 6 * quadCount),
  );
}
