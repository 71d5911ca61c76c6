import type { HtmlDocument } from '../htmlDocument';
import type { Printout } from '../printout';
import { createTemplatePreview } from './templatePreview';
import { countTemplatePages, MAX_TEMPLATE_PAGE_COUNT } from './tileGrid';

/** `html` is for the screen only: printing it would not keep the scale. */
interface Template extends HtmlDocument {
  pdfBytes: Uint8Array;
}

/** The design at exactly 100%, tiled when it is larger than the page. */
export async function createTemplate(printout: Printout): Promise<Template> {
  const pageCount = countTemplatePages(printout.size, printout.paperSize);
  if (pageCount > MAX_TEMPLATE_PAGE_COUNT) {
    throw new RangeError(`pageCount ${pageCount} exceeds the limit of ${MAX_TEMPLATE_PAGE_COUNT}.`);
  }
  // Evaluating pdf-lib and fontkit is slow, so it waits until the first template.
  const { writeTemplatePdf } = await import('./templatePdf');
  const { pdfBytes, pages } = await writeTemplatePdf(printout);
  return { ...createTemplatePreview(printout, pages), pdfBytes };
}
