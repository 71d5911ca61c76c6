import type { SizeMm, Units } from '@tambour/pattern';

import type { PaperSize } from './paper';

/** TrueType files. fontkit subsets `regular` and `bold` correctly only if their glyphs are padded. */
export interface PrintoutFonts {
  title: Uint8Array;
  regular: Uint8Array;
  bold: Uint8Array;
}

/** A JPEG on white, centered on the stitch bounds, that covers exactly `widthMm` × `heightMm`. */
export interface PrintoutPicture extends SizeMm {
  jpegBytes: Uint8Array;
  /** True for a preview-only file whose embedded picture is missing or unreadable. */
  isBlank: boolean;
}

/** The size is that of the sewing field. */
export interface PrintoutHoop extends SizeMm {
  brand: string;
  label: string;
  shape: 'rect' | 'oval';
  isApproximate?: boolean;
  /** Follows the label after a comma: `fits`, `exceeds by 10 × 10 mm`. */
  verdictText: string;
}

/** What the worksheet and the template both show. Every string is plain text. */
export interface Printout {
  title: string;
  /** After rotation, like the picture. */
  size: SizeMm;
  rotationDegrees: number;
  hoop: PrintoutHoop | null;
  /** Printed prominently on every page. */
  warning: string | null;
  picture: PrintoutPicture;
  units: Units;
  paperSize: PaperSize;
  fonts: PrintoutFonts;
}

export function describeHoop({ label, verdictText }: PrintoutHoop): string {
  return `${label}, ${verdictText}`;
}

export function describeRotation(rotationDegrees: number): string | null {
  return rotationDegrees === 0 ? null : `Turned ${rotationDegrees}°`;
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
