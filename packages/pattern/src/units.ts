import type { SizeMm } from './bounds';

export type Units = 'mm' | 'in';

export const MM_PER_INCH = 25.4;

const countFormat = new Intl.NumberFormat('en-US');

/** `77.0` in millimeters or `3.03` in inches, without the unit. */
export function formatLength(lengthMm: number, units: Units): string {
  return units === 'mm' ? lengthMm.toFixed(1) : (lengthMm / MM_PER_INCH).toFixed(2);
}

/** `77.0 × 90.8 mm` or `3.03 × 3.57 in`. */
export function formatSize({ widthMm, heightMm }: SizeMm, units: Units): string {
  return `${formatLength(widthMm, units)} × ${formatLength(heightMm, units)} ${units}`;
}

/** `9,862`. */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** `1 stitch` or `9,862 stitches`. */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
