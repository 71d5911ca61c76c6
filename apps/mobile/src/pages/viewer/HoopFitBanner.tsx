import { formatExcess, getFitAdvice, type FitAdvice } from '@tambour/hoops';
import type { ReactElement } from 'react';

import type { BannerAction } from '../../components/Banner';
import { preventLineBreaks } from '../../components/hoops/hoopText';
import { useHoopStore, useLibraryStore, useSettings } from '../../contexts/StoreContext';
import { useHoopFit } from '../../designs/useHoopFit';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { CUSTOM_HOOP_BRAND } from '../../storage/hoopRepository';
import { CanvasBanner } from './CanvasBanner';
import { useRotateDesign } from './useRotateDesign';

const APPROXIMATE_NOTE = "This hoop's outline is approximate.";
/** Labels that are spoken with a leading vowel: `Oval`, `8 × 8 in`, `11 × 18 in`, the spelled-out `SQ14b`. */
const VOWEL_SOUND_PATTERN = /^([AEIOUaeiou]|8|1[18]\b|[FHLMNRSX][A-Z]?\d)/;

/** Shown unless the design fits. It is compact under a sheet, which leaves little room and takes the touches. */
export function HoopFitBanner({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const { units } = useSettings();
  const { design, fitOutline } = useOpenDesign();
  const hoopFit = useHoopFit();
  const ownedHoops = useHoopStore((state) => state.ownedHoops);
  const updateDesign = useLibraryStore((state) => state.updateDesign);
  const rotateDesign = useRotateDesign();
  if (hoopFit === null || hoopFit.result.verdict === 'fits') return null;

  const { hoop, result } = hoopFit;
  const isDamaged = design.parseState === 'damaged';
  if (result.verdict === 'unconfirmed') {
    const reason = isDamaged
      ? 'Part of the design may be missing.'
      : 'An oval hoop can only be checked against the stitches.';
    return (
      <CanvasBanner
        tone="warning"
        title="Hoop fit can't be confirmed"
        description={isCompact ? undefined : reason}
      />
    );
  }

  const title = `Design exceeds hoop by ${preventLineBreaks(formatExcess(result, units))}`;
  // Advice would rest on the partial size of a damaged design.
  if (isDamaged) return <CanvasBanner tone="error" title={title} />;

  const advice = getFitAdvice(fitOutline, hoop, ownedHoops);
  const { smallestOwnedHoop } = advice;
  let action: BannerAction | undefined;
  if (advice.fitsWhenRotated) {
    action = { label: 'Turn', onPress: rotateDesign };
  } else if (smallestOwnedHoop) {
    action = {
      label: `Use my ${smallestOwnedHoop.label}`,
      onPress: () => updateDesign(design.id, { hoopId: smallestOwnedHoop.id }),
    };
  }
  const description = [describeAdvice(advice, hoop.brand), hoop.isApproximate && APPROXIMATE_NOTE]
    .filter(Boolean)
    .join(' ');
  return (
    <CanvasBanner
      tone="error"
      title={title}
      description={description}
      action={isCompact ? undefined : action}
    />
  );
}

function describeAdvice(
  { fitsWhenRotated, smallestBrandHoop, smallestOwnedHoop }: FitAdvice,
  brand: string,
): string {
  if (fitsWhenRotated) return 'Fits if turned 90°.';
  const hoop = smallestBrandHoop ?? smallestOwnedHoop;
  if (hoop === null) {
    return brand === CUSTOM_HOOP_BRAND
      ? 'Needs a larger hoop.'
      : `Too big for every ${brand} hoop in the list.`;
  }
  const requirement = `Needs ${VOWEL_SOUND_PATTERN.test(hoop.label) ? 'an' : 'a'} ${hoop.label} hoop.`;
  return smallestOwnedHoop && smallestOwnedHoop.id !== hoop.id
    ? `${requirement} Your ${smallestOwnedHoop.label} works too.`
    : requirement;
}
