import { BlendMode, type SkCanvas, type SkVertices } from '@shopify/react-native-skia';
import type { StitchPattern } from '@tambour/pattern';

import { createVertices, getQuadBuffer, MAX_QUAD_COUNT } from './quadBuffer';
import { convertHexToUniform, drawWithShader } from './shaders/effects';
import { THREAD_SOURCE } from './shaders/threadSource';
import { writeStitchQuads } from './stitchQuads';

/** The commands `[startIndex, endIndex)`, all in one color block. */
export interface Chunk {
  blockIndex: number;
  startIndex: number;
  endIndex: number;
}

export function splitChunk(
  { blockIndex, startIndex, endIndex }: Chunk,
  maxLength: number,
): Chunk[] {
  const chunks: Chunk[] = [];
  for (let index = startIndex; index < endIndex; index += maxLength) {
    chunks.push({ blockIndex, startIndex: index, endIndex: Math.min(index + maxLength, endIndex) });
  }
  return chunks;
}

function splitPattern({ blocks }: StitchPattern): Chunk[] {
  return blocks.flatMap((block, blockIndex) =>
    splitChunk({ ...block, blockIndex }, MAX_QUAD_COUNT),
  );
}

export function createStitchVertices(
  pattern: StitchPattern,
  startIndex: number,
  endIndex: number,
): SkVertices | null {
  const buffer = getQuadBuffer();
  return createVertices(buffer, writeStitchQuads(pattern, startIndex, endIndex, buffer));
}

export function drawThread(
  canvas: SkCanvas,
  vertices: SkVertices,
  threadHex: string,
  pixelsPerMm: number,
): void {
  drawWithShader(THREAD_SOURCE, [...convertHexToUniform(threadHex), pixelsPerMm], (paint) =>
    canvas.drawVertices(vertices, BlendMode.SrcOver, paint),
  );
}

/** A pattern's geometry, built one chunk at a time on first use. It holds no color. */
export class StitchMesh {
  private readonly verticesByChunk = new Map<Chunk, SkVertices | null>();

  constructor(
    readonly pattern: StitchPattern,
    readonly chunks: readonly Chunk[] = splitPattern(pattern),
  ) {}

  /** Null when the chunk holds no visible stitch. The mesh keeps ownership. */
  getVertices(chunk: Chunk): SkVertices | null {
    let vertices = this.verticesByChunk.get(chunk);
    if (vertices === undefined) {
      vertices = createStitchVertices(this.pattern, chunk.startIndex, chunk.endIndex);
      this.verticesByChunk.set(chunk, vertices);
    }
    return vertices;
  }

  dispose(): void {
    this.verticesByChunk.forEach((vertices) => vertices?.dispose());
    this.verticesByChunk.clear();
  }
}
