import { MM_PER_INCH, type Units } from '@tambour/pattern';

import { convertMmToTenths } from './fitOutline';
import type { HoopFitResult } from './hoopFit';

/** `10 × 0.5 mm` or `0.40 × 0 in`. Inches round up, so an axis that exceeds never shows 0. */
export function formatExcess(result: HoopFitResult, units: Units): string {
  const width = formatExcessLength(result.excessWidthMm, units);
  const height = formatExcessLength(result.excessHeightMm, units);
  return `${width} × ${height} ${units}`;
}

function formatExcessLength(excessMm: number, units: Units): string {
  if (units === 'mm' || excessMm === 0) return String(excessMm);
  const hundredths = Math.ceil(
    (convertMmToTenths(excessMm) * 100) / convertMmToTenths(MM_PER_INCH),
  );
  return (hundredths / 100).toFixed(2);
}
