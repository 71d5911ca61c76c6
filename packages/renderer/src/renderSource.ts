import {
  getSizeMm,
  rotateSize,
  type RotationDegrees,
  type SizeMm,
  type StitchPattern,
} from '@tambour/pattern';

export interface StitchSource {
  kind: 'stitches';
  pattern: StitchPattern;
  /** One `#RRGGBB` per color block. */
  threadHexes: readonly string[];
}

/** The preview embedded in a file whose stitches cannot be read. The size is before rotation. */
export interface PictureSource extends SizeMm {
  kind: 'picture';
  /** A JPEG or BMP file; null draws nothing. */
  imageBytes: Uint8Array | null;
  rotationDegrees: RotationDegrees;
}

export type RenderSource = StitchSource | PictureSource;

/** The size as drawn, after rotation. */
export function getSourceSizeMm(source: RenderSource): SizeMm {
  return source.kind === 'stitches'
    ? getSizeMm(source.pattern.bounds)
    : rotateSize(source, source.rotationDegrees);
}
