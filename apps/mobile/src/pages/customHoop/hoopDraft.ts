import {
  findRealSewingField,
  MAX_HOOP_LENGTH_MM,
  MIN_HOOP_LENGTH_MM,
  parseHoopLength,
  type Hoop,
  type HoopShape,
} from '@tambour/hoops';
import { MM_PER_INCH, type SizeMm, type Units } from '@tambour/pattern';

import { formatHoopLength } from '../../components/hoops/hoopText';

/** Typed text, or an exact length in millimeters, which rounding for display must not alter. */
export type LengthInput = { text: string } | { lengthMm: number };

export interface HoopDraft {
  label: string;
  shape: HoopShape;
  width: LengthInput;
  height: LengthInput;
}

export function createHoopDraft(hoop: Hoop | undefined): HoopDraft {
  return hoop
    ? { label: hoop.label, shape: hoop.shape, ...createLengthInputs(hoop) }
    : { label: '', shape: 'rect', width: { text: '' }, height: { text: '' } };
}

export function createLengthInputs(size: SizeMm): Pick<HoopDraft, 'width' | 'height'> {
  return { width: { lengthMm: size.widthMm }, height: { lengthMm: size.heightMm } };
}

export function formatLengthInput(input: LengthInput, units: Units): string {
  return 'text' in input ? input.text : formatHoopLength(input.lengthMm, units);
}

/** Millimeters, or null when the text is not a length within the limits. */
export function parseLengthInput(input: LengthInput, units: Units): number | null {
  return 'text' in input ? parseHoopLength(input.text, units) : input.lengthMm;
}

export function parseDraftSize({ width, height }: HoopDraft, units: Units): SizeMm | null {
  const widthMm = parseLengthInput(width, units);
  const heightMm = parseLengthInput(height, units);
  return widthMm === null || heightMm === null ? null : { widthMm, heightMm };
}

/** The real field of a nominal size. `4` and `4` are recognized in a millimeter form too. */
export function findSuggestedSize(draft: HoopDraft, units: Units): SizeMm | null {
  const size = parseDraftSize(draft, units) ?? parseDraftSize(draft, 'in');
  return size && findRealSewingField(size);
}

/** Inch limits are rounded inward, so that both stated values are accepted. */
export function describeLengthLimits(units: Units): string {
  if (units === 'mm') return `Enter ${MIN_HOOP_LENGTH_MM} to ${MAX_HOOP_LENGTH_MM} mm.`;
  const minInches = Math.ceil((10 * MIN_HOOP_LENGTH_MM) / MM_PER_INCH) / 10;
  const maxInches = Math.floor((10 * MAX_HOOP_LENGTH_MM) / MM_PER_INCH) / 10;
  return `Enter ${minInches} to ${maxInches} in.`;
}
