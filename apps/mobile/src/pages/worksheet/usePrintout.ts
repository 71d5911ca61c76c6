import { formatExcess, type HoopFitResult } from '@tambour/hoops';
import type { Units } from '@tambour/pattern';
import type { Renderer, RenderSource } from '@tambour/renderer';
import type { Printout, PrintoutPicture } from '@tambour/worksheet';
import { useCallback } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { useRenderer, useSettings } from '../../contexts/StoreContext';
import { DAMAGED_FILE_MESSAGE } from '../../designs/designText';
import { useHoopFit } from '../../designs/useHoopFit';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { FONT_ASSETS } from '../../theme/typography';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

function describeVerdict(result: HoopFitResult, units: Units): string {
  if (result.verdict === 'exceeds') return `exceeds by ${formatExcess(result, units)}`;
  return result.verdict === 'fits' ? 'fits' : "fit can't be confirmed";
}

/** An embedded picture that cannot be decoded leaves the rest of the worksheet usable. */
async function renderPicture(
  renderer: Renderer,
  source: RenderSource,
  signal: AbortSignal,
): Promise<PrintoutPicture> {
  const isBlank = source.kind === 'picture' && source.imageBytes === null;
  try {
    return { ...(await renderer.renderBoundsJpeg({ source, signal })), isBlank };
  } catch (error) {
    if (source.kind === 'stitches' || isBlank || signal.aborted) throw error;
    return renderPicture(renderer, { ...source, imageBytes: null }, signal);
  }
}

/** The open design's picture, fonts and facts, which the worksheet and the template share. */
export function usePrintout(): AsyncValue<Printout> {
  const services = useServices();
  const renderer = useRenderer();
  const { units, paperSize } = useSettings();
  const { design, renderSource } = useOpenDesign();
  const hoopFit = useHoopFit();

  // `design` and `hoopFit` change identity more often than these values, as when a thumbnail is saved.
  const { displayName, rotationDegrees, parseState } = design;
  const { widthMm, heightMm } = design.size;
  const hoop = hoopFit?.hoop;
  const verdictText = hoopFit && describeVerdict(hoopFit.result, units);

  const loadPrintout = useCallback(
    async (signal: AbortSignal): Promise<Printout> => {
      const [picture, title, regular, bold] = await Promise.all([
        renderPicture(renderer, renderSource, signal),
        services.readAsset(FONT_ASSETS['Fraunces-SemiBold']),
        services.readAsset(FONT_ASSETS['Inter-Regular']),
        services.readAsset(FONT_ASSETS['Inter-SemiBold']),
      ]);
      return {
        title: displayName,
        size: { widthMm, heightMm },
        rotationDegrees,
        hoop: hoop && verdictText ? { ...hoop, verdictText } : null,
        warning: parseState === 'damaged' ? DAMAGED_FILE_MESSAGE : null,
        picture,
        units,
        paperSize,
        fonts: { title, regular, bold },
      };
    },
    [
      services,
      renderer,
      renderSource,
      displayName,
      widthMm,
      heightMm,
      rotationDegrees,
      hoop,
      verdictText,
      parseState,
      units,
      paperSize,
    ],
  );
  return useAsyncValue(loadPrintout);
}
