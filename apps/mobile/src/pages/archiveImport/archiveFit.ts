import type { ArchiveFile } from '@tambour/formats';
import { rotateFitOutline, type FitOutline, type Hoop, type HoopFitVerdict } from '@tambour/hoops';

import { checkDesignFit } from '../../designs/designFit';
import { getParseState } from '../../storage/parseSource';
import type { Tone } from '../../theme/colors';

export interface FitLabel {
  label: string;
  tone: Tone;
  /** True when the design fits as it is, or after a rotation. */
  canFit: boolean;
}

/** Names the first of `hoops` that holds the design. Null when `hoops` is empty. */
export function describeFit(
  file: ArchiveFile,
  outline: FitOutline,
  hoops: readonly Hoop[],
): FitLabel | null {
  if (hoops.length === 0) return null;
  const parseState = getParseState(file);
  const listVerdicts = (checkedOutline: FitOutline): HoopFitVerdict[] =>
    hoops.map((hoop) => checkDesignFit({ parseState }, checkedOutline, hoop).verdict);

  const verdicts = listVerdicts(outline);
  if (verdicts.includes('fits')) {
    const hoop = hoops[verdicts.indexOf('fits')];
    return { label: `Fits ${hoop.label}`, tone: 'success', canFit: true };
  }
  if (listVerdicts(rotateFitOutline(outline, 90)).includes('fits')) {
    return { label: 'Fits if turned 90°', tone: 'warning', canFit: true };
  }
  if (verdicts.includes('unconfirmed')) {
    return { label: "Fit can't be confirmed", tone: 'neutral', canFit: false };
  }
  const label = `Too big for your ${hoops.length === 1 ? 'hoop' : 'hoops'}`;
  return { label, tone: 'error', canFit: false };
}
