import { formatLength, type SizeMm, type Units } from '@tambour/pattern';

/** `100`, `99.5` or, in inches, `3.94`. */
export function formatHoopLength(lengthMm: number, units: Units): string {
  return formatLength(lengthMm, units).replace(/\.0$/, '');
}

/** `130 × 180 mm` or `5.12 × 7.09 in`. */
export function formatHoopSize({ widthMm, heightMm }: SizeMm, units: Units): string {
  return `${formatHoopLength(widthMm, units)} × ${formatHoopLength(heightMm, units)} ${units}`;
}

/** Keeps a measurement such as `40 × 0 mm` on one line of a wrapping sentence. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}
