import { checkOutlineFit, type FitOutline, type Hoop, type HoopFitResult } from '@tambour/hoops';

import type { Design } from '../types/design';

/** The missing part of a damaged design may lie anywhere, so its fit is never confirmed. */
export function checkDesignFit(
  { parseState }: Pick<Design, 'parseState'>,
  fitOutline: FitOutline,
  hoop: Hoop,
): HoopFitResult {
  const result = checkOutlineFit(fitOutline, hoop);
  return parseState === 'damaged' && result.verdict === 'fits'
    ? { ...result, verdict: 'unconfirmed' }
    : result;
}
