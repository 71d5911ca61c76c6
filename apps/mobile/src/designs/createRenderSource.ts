import { rotatePattern, rotateSize, type RotationDegrees } from '@tambour/pattern';
import type { RenderSource } from '@tambour/renderer';

import type { Design, DesignContent, DesignThread } from '../types/design';
import { getThreadHex } from './threadDisplay';

/** A picture is returned unchanged: the renderer rotates it while drawing. */
export function rotateContent(
  content: DesignContent,
  rotationDegrees: RotationDegrees,
): DesignContent {
  if (content.kind === 'picture' || rotationDegrees === 0) return content;
  return { kind: 'stitches', pattern: rotatePattern(content.pattern, rotationDegrees) };
}

/** `content` must already have passed through `rotateContent`. */
export function createRenderSource(
  { size, rotationDegrees }: Pick<Design, 'size' | 'rotationDegrees'>,
  content: DesignContent,
  threads: readonly DesignThread[],
): RenderSource {
  if (content.kind === 'stitches') return { ...content, threadHexes: threads.map(getThreadHex) };
  const unrotatedSize = rotateSize(size, rotationDegrees);
  return { ...content, ...unrotatedSize, rotationDegrees };
}
