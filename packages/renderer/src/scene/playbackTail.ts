import { Skia, type SkPicture, type SkVertices } from '@shopify/react-native-skia';

import { MAX_QUAD_COUNT } from '../quadBuffer';
import type { Rect } from '../region';
import {
  createStitchVertices,
  drawThread,
  splitChunk,
  StitchMesh,
  type Chunk,
} from '../stitchMesh';

interface TailRequest {
  /** The chunks before this one are in the cached image. */
  startChunkIndex: number;
  /** The commands before this one are sewn. */
  playheadIndex: number;
  threadHexes: readonly string[];
  pixelsPerMm: number;
}

/** The chunk under the playhead is cached in segments, so a frame rebuilds fewer quads than this. */
const SEGMENT_LENGTH = 128;
/** The tail is shaded on every screen frame, which is affordable up to this many commands. */
export const MAX_TAIL_LENGTH = 3 * MAX_QUAD_COUNT;

/** The number of chunks that are completely sewn at `playheadIndex`. */
export function countSewnChunks(chunks: readonly Chunk[], playheadIndex: number): number {
  const index = chunks.findIndex((chunk) => chunk.endIndex > playheadIndex);
  return index === -1 ? chunks.length : index;
}

/** Records the stitches between a cached image and the playhead. */
export class PlaybackTail {
  private activeChunk: { chunk: Chunk; segmentMesh: StitchMesh } | null = null;

  constructor(
    private readonly mesh: StitchMesh,
    private readonly cullRect: Rect,
  ) {}

  /** Null when the cached image is ahead of the playhead, or too far behind it. */
  recordPicture(request: TailRequest): SkPicture | null {
    const { startChunkIndex, playheadIndex, threadHexes, pixelsPerMm } = request;
    const { chunks, pattern } = this.mesh;
    const sewnChunkCount = countSewnChunks(chunks, playheadIndex);
    const tailLength = playheadIndex - (chunks[startChunkIndex]?.startIndex ?? playheadIndex);
    if (startChunkIndex > sewnChunkCount || tailLength > MAX_TAIL_LENGTH) return null;

    const recorder = Skia.PictureRecorder();
    const canvas = recorder.beginRecording(this.cullRect);
    const drawVertices = (vertices: SkVertices | null, { blockIndex }: Chunk) => {
      if (vertices !== null) drawThread(canvas, vertices, threadHexes[blockIndex], pixelsPerMm);
    };
    for (const chunk of chunks.slice(startChunkIndex, sewnChunkCount)) {
      drawVertices(this.mesh.getVertices(chunk), chunk);
    }
    if (sewnChunkCount < chunks.length) {
      const segmentMesh = this.getSegmentMesh(chunks[sewnChunkCount]);
      const segmentIndex = countSewnChunks(segmentMesh.chunks, playheadIndex);
      for (const segment of segmentMesh.chunks.slice(0, segmentIndex)) {
        drawVertices(segmentMesh.getVertices(segment), segment);
      }
      const lastSegment = segmentMesh.chunks[segmentIndex];
      const vertices = createStitchVertices(pattern, lastSegment.startIndex, playheadIndex);
      drawVertices(vertices, lastSegment);
      // The picture holds its own reference.
      vertices?.dispose();
    }
    const picture = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return picture;
  }

  dispose(): void {
    this.activeChunk?.segmentMesh.dispose();
    this.activeChunk = null;
  }

  private getSegmentMesh(chunk: Chunk): StitchMesh {
    if (this.activeChunk?.chunk !== chunk) {
      this.dispose();
      const segmentMesh = new StitchMesh(this.mesh.pattern, splitChunk(chunk, SEGMENT_LENGTH));
      this.activeChunk = { chunk, segmentMesh };
    }
    return this.activeChunk.segmentMesh;
  }
}
