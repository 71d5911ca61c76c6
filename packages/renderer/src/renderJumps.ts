import { BlendMode, type SkSurface } from '@shopify/react-native-skia';
import { CommandKind, getBoundsCenter, UNITS_PER_MM, type StitchPattern } from '@tambour/pattern';

import {
  createVertices,
  getQuadBuffer,
  MAX_QUAD_COUNT,
  writeQuad,
  type QuadBuffer,
} from './quadBuffer';
import type { Region } from './region';
import type { RenderSteps } from './renderQueue';
import { convertHexToUniform, drawWithShader } from './shaders/effects';
import { JUMP_QUAD_HALF_WIDTH_PT, JUMP_SOURCE } from './shaders/jumpSource';
import { beginRegion, readRegion, type RegionImage } from './surface';

interface JumpPass {
  pattern: StitchPattern;
  region: Region;
  lineHex: string;
  pointsPerMm: number;
}

/**
 * Writes one quad for each needle-to-needle travel that ends at a stitch in
 * `[startIndex, endIndex)`, and returns their count.
 */
function writeJumpQuads(
  { pattern, pointsPerMm }: JumpPass,
  startIndex: number,
  endIndex: number,
  { positions, textureCoordinates }: QuadBuffer,
): number {
  const { x, y, kinds } = pattern;
  const center = getBoundsCenter(pattern.bounds);
  const { stitch } = CommandKind;
  const halfWidthMm = JUMP_QUAD_HALF_WIDTH_PT / pointsPerMm;
  let quadCount = 0;

  for (let index = Math.max(startIndex, 1); index < endIndex; index++) {
    if (kinds[index] !== stitch || kinds[index - 1] === stitch) continue;
    const previousIndex = kinds.lastIndexOf(stitch, index - 1);
    if (previousIndex === -1) continue;
    const startX = (x[previousIndex] - center.x) / UNITS_PER_MM;
    const startY = (y[previousIndex] - center.y) / UNITS_PER_MM;
    const endX = (x[index] - center.x) / UNITS_PER_MM;
    const endY = (y[index] - center.y) / UNITS_PER_MM;
    const lengthMm = Math.hypot(endX - startX, endY - startY);
    if (lengthMm === 0) continue;

    const offsetX = ((startY - endY) / lengthMm) * halfWidthMm;
    const offsetY = ((endX - startX) / lengthMm) * halfWidthMm;
    const lengthPt = lengthMm * pointsPerMm;
    writeQuad(positions, quadCount, startX, startY, endX, endY, offsetX, offsetY);
    writeQuad(textureCoordinates, quadCount, 0, 0, lengthPt, 0, 0, JUMP_QUAD_HALF_WIDTH_PT);
    quadCount++;
  }
  return quadCount;
}

/** Renders the jumps as dashed lines whose width and dash length are fixed in points. */
export function* renderJumps(surface: SkSurface, pass: JumpPass): RenderSteps<RegionImage> {
  const { pattern, region, lineHex, pointsPerMm } = pass;
  const uniforms = [...convertHexToUniform(lineHex), region.pixelsPerMm / pointsPerMm];
  const buffer = getQuadBuffer();
  const canvas = beginRegion(surface, region);
  for (let startIndex = 0; startIndex < pattern.kinds.length; startIndex += MAX_QUAD_COUNT) {
    const endIndex = Math.min(startIndex + MAX_QUAD_COUNT, pattern.kinds.length);
    const vertices = createVertices(buffer, writeJumpQuads(pass, startIndex, endIndex, buffer));
    if (vertices !== null) {
      drawWithShader(JUMP_SOURCE, uniforms, (paint) =>
        canvas.drawVertices(vertices, BlendMode.SrcOver, paint),
      );
      vertices.dispose();
    }
    yield;
  }
  return readRegion(surface, region);
}
