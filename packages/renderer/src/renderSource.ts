import { getSizeMm, type SizeMm, type StitchPattern } from '@tambour/pattern';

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
  /** Clockwise, a multiple of 90. */
  rotationDegrees: number;
}

export type RenderSource = StitchSource | PictureSource;

/** The size as drawn, after rotation. */
export function getSourceSizeMm(source: RenderSource): SizeMm {
  if (source.kind === 'stitches') return getSizeMm(source.pattern.bounds);
  const { widthMm, heightMm, rotationDegrees } = source;
  return rotationDegrees % 180 === 0
    ? { widthMm, heightMm }
    : { widthMm: heightMm, heightMm: widthMm };
}
