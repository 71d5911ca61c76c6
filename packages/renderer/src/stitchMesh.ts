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

function splitIntoChunks({ blocks }: StitchPattern): Chunk[] {
  const chunks: Chunk[] = [];
  blocks.forEach((block, blockIndex) => {
    for (let index = block.startIndex; index < block.endIndex; index += MAX_QUAD_COUNT) {
      const endIndex = Math.min(index + MAX_QUAD_COUNT, block.endIndex);
      chunks.push({ blockIndex, startIndex: index, endIndex });
    }
  });
  return chunks;
}

export function createStitchVertices(
  pattern: StitchPattern,
  startIndex: number,
  endIndex: number,
): SkVertices | null {
  const buffer = getQuadBuffer();
  return createVertices(buffer, writeStitchQuads(pattern, startIndex, endIndex, buffer));
}

/** Skia skips vertices whose bounds lie outside the clip, which culls the mesh by chunk. */
export function drawThread(
  canvas: SkCanvas,
  vertices: SkVertices | null,
  threadHex: string,
  pixelsPerMm: number,
): void {
  if (vertices === null) return;
  drawWithShader(THREAD_SOURCE, [...convertHexToUniform(threadHex), pixelsPerMm], (paint) =>
    canvas.drawVertices(vertices, BlendMode.SrcOver, paint),
  );
}

/** A pattern's geometry, built one chunk at a time on first use. It holds no color. */
export class StitchMesh {
  readonly chunks: readonly Chunk[];
  private readonly verticesByChunk = new Map<Chunk, SkVertices | null>();

  constructor(readonly pattern: StitchPattern) {
    this.chunks = splitIntoChunks(pattern);
  }

  drawChunk(
    canvas: SkCanvas,
    chunk: Chunk,
    threadHexes: readonly string[],
    pixelsPerMm: number,
  ): void {
    let vertices = this.verticesByChunk.get(chunk);
    if (vertices === undefined) {
      vertices = createStitchVertices(this.pattern, chunk.startIndex, chunk.endIndex);
      this.verticesByChunk.set(chunk, vertices);
    }
    drawThread(canvas, vertices, threadHexes[chunk.blockIndex], pixelsPerMm);
  }

  dispose(): void {
    this.verticesByChunk.forEach((vertices) => vertices?.dispose());
    this.verticesByChunk.clear();
  }
}
