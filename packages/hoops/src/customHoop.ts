import { MM_PER_INCH, rotateSize, UNITS_PER_MM, type SizeMm, type Units } from '@tambour/pattern';

export const MIN_HOOP_LENGTH_MM = 10;
/** Up to this length, the integer terms of the oval check stay below 2^53 and are exact. */
export const MAX_HOOP_LENGTH_MM = 900;

/** Keeps a product such as 7 × 25.4 × 10, which evaluates just below 1778, from rounding down. */
const FLOATING_POINT_TOLERANCE = 1e-9;

/** Accepts a nominal size that was rounded to whole millimeters, such as 102 for 101.6. */
const NOMINAL_SIZE_TOLERANCE_MM = 0.5;

const NOMINAL_SIZES = [
  { nominal: { widthMm: 101.6, heightMm: 101.6 }, field: { widthMm: 100, heightMm: 100 } },
  { nominal: { widthMm: 127, heightMm: 177.8 }, field: { widthMm: 130, heightMm: 180 } },
];

/**
 * Parses a decimal number in `units`, with a point or a comma, to millimeters. Rounds down to
 * 0.1 mm, so that a hoop is never larger than entered.
 * @returns null when `text` is not a number from `MIN_HOOP_LENGTH_MM` to `MAX_HOOP_LENGTH_MM`.
 */
export function parseHoopLength(text: string, units: Units): number | null {
  const decimalText = text.trim().replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimalText)) return null;
  const enteredMm = Number(decimalText) * (units === 'in' ? MM_PER_INCH : 1);
  const lengthMm = Math.floor(enteredMm * UNITS_PER_MM + FLOATING_POINT_TOLERANCE) / UNITS_PER_MM;
  return lengthMm >= MIN_HOOP_LENGTH_MM && lengthMm <= MAX_HOOP_LENGTH_MM ? lengthMm : null;
}

/** The real sewing field, oriented as `size`, when `size` is a nominal 4 × 4 or 5 × 7 in; else null. */
export function findRealSewingField(size: SizeMm): SizeMm | null {
  for (const { nominal, field } of NOMINAL_SIZES) {
    if (isSameSize(size, nominal)) return field;
    if (isSameSize(size, rotateSize(nominal, 90))) return rotateSize(field, 90);
  }
  return null;
}

function isSameSize(left: SizeMm, right: SizeMm): boolean {
  return (
    Math.abs(left.widthMm - right.widthMm) <= NOMINAL_SIZE_TOLERANCE_MM &&
    Math.abs(left.heightMm - right.heightMm) <= NOMINAL_SIZE_TOLERANCE_MM
  );
}
