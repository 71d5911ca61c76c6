import { countTemplatePages, MAX_TEMPLATE_PAGE_COUNT, type PaperSize } from '@tambour/worksheet';

import { describePreviewOnly } from '../../designs/designText';
import type { Design } from '../../types/design';

/** Why the design has no actual-size template; null when it has one. */
export function describeUnavailableTemplate(design: Design, paperSize: PaperSize): string | null {
  if (design.parseState === 'previewOnly') return describePreviewOnly(design);
  return countTemplatePages(design.size, paperSize) > MAX_TEMPLATE_PAGE_COUNT
    ? `This design would take more than ${MAX_TEMPLATE_PAGE_COUNT} pages.`
    : null;
}
