import { estimateSewing } from '@tambour/pattern';
import {
  createTemplate,
  createWorksheet,
  getPageSize,
  type HtmlDocument,
  type Printout,
} from '@tambour/worksheet';
import { useMemo } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { getDisplayBaseName } from '../../designs/designText';
import { hasAssumedColor } from '../../designs/threadDisplay';
import { useOpenDesign } from '../../designs/useOpenDesign';
import { useAsyncValue, type AsyncValue, type Loader } from './useAsyncValue';
import { usePrintout } from './usePrintout';
import { createWorksheetRows } from './worksheetRows';

export type DocumentKind = 'summary' | 'template';

export interface PrintDocument extends HtmlDocument {
  /** The PDF's file name, without the extension. */
  baseName: string;
  createPdf(): Promise<Uint8Array>;
}

const ASSUMED_COLORS_NOTE = 'Assumed colors are guesses: the file doesn’t store them.';

function useWorksheetLoader(printout: Printout | null): Loader<PrintDocument> | null {
  const { printer } = useServices();
  const { design, threads, pattern } = useOpenDesign();
  const { fileName, metadata, stitchCount } = design;
  const baseName = getDisplayBaseName(design);

  return useMemo(() => {
    if (printout === null) return null;
    return async () => {
      const worksheet = createWorksheet({
        ...printout,
        fileName,
        metadata,
        stitchCount,
        estimate: pattern && estimateSewing(pattern),
        rows: createWorksheetRows(threads),
        footnotes: threads.some(hasAssumedColor) ? [ASSUMED_COLORS_NOTE] : [],
      });
      const createPdf = () => printer.createPdf(worksheet.html, getPageSize(printout.paperSize));
      return { ...worksheet, baseName, createPdf };
    };
  }, [printout, printer, threads, pattern, fileName, metadata, stitchCount, baseName]);
}

function useTemplateLoader(printout: Printout | null): Loader<PrintDocument> | null {
  const baseName = getDisplayBaseName(useOpenDesign().design);
  return useMemo(() => {
    if (printout === null) return null;
    return async () => {
      const { pdfBytes, ...preview } = await createTemplate(printout);
      return { ...preview, baseName: `${baseName} actual size`, createPdf: async () => pdfBytes };
    };
  }, [printout, baseName]);
}

/** Each kind is built when it is first shown, and kept while the page is open. */
export function usePrintDocument(kind: DocumentKind): AsyncValue<PrintDocument> {
  const printoutState = usePrintout();
  const printout = printoutState.status === 'ready' ? printoutState.value : null;
  const documents = {
    summary: useAsyncValue(useWorksheetLoader(printout), kind === 'summary'),
    template: useAsyncValue(useTemplateLoader(printout), kind === 'template'),
  };
  return printoutState.status === 'ready' ? documents[kind] : printoutState;
}
