import fontkit from '@pdf-lib/fontkit';
import { convertHexToRgb } from '@tambour/pattern';
// The package's main build. Metro fails to load the tslib that its ES module build imports.
import {
  clip,
  Duplex,
  endPath,
  PDFDocument,
  popGraphicsState,
  PrintScaling,
  pushGraphicsState,
  rectangle,
  rgb,
  type Color,
  type PDFFont,
  type PDFImage,
  type PDFPage,
} from 'pdf-lib/cjs';

import { getPageSize } from '../paper';
import type { Printout } from '../printout';
import { layOutTemplate } from './layOutTemplate';
import type { FontWeight, Shape, TemplatePage } from './shapes';
import type { FontMetrics } from './textLayout';

interface PdfResources {
  fonts: Record<FontWeight, PDFFont>;
  picture: PDFImage;
}

function convertHexToColor(hex: string): Color {
  const [red, green, blue] = convertHexToRgb(hex);
  return rgb(red / 255, green / 255, blue / 255);
}

function createFontMetrics({ fonts }: PdfResources): FontMetrics {
  // Both weights cover the same characters.
  const codePoints = new Set(fonts.regular.getCharacterSet());
  return {
    measureText: (text, { weight, size }) => fonts[weight].widthOfTextAtSize(text, size),
    hasGlyph: (character) => codePoints.has(character.codePointAt(0) ?? 0),
  };
}

/** A PDF's y axis points up from the bottom of the page. */
function drawShape(page: PDFPage, shape: Shape, { fonts, picture }: PdfResources): void {
  const pageHeight = page.getHeight();
  switch (shape.kind) {
    case 'picture': {
      const { x, y, width, height } = shape;
      return page.drawImage(picture, { x, y: pageHeight - y - height, width, height });
    }
    case 'path':
      return page.drawSvgPath(shape.data, {
        x: 0,
        y: pageHeight,
        color: shape.fillHex === undefined ? undefined : convertHexToColor(shape.fillHex),
        borderColor: convertHexToColor(shape.strokeHex),
        borderWidth: shape.strokeWidth,
        borderDashArray: shape.dashLengths,
      });
    case 'text':
      return page.drawText(shape.text, {
        x: shape.x,
        y: pageHeight - shape.y,
        size: shape.size,
        font: fonts[shape.weight],
        color: convertHexToColor(shape.fillHex),
      });
  }
}

function drawPage(page: PDFPage, content: TemplatePage, resources: PdfResources): void {
  const { x, y, width, height } = content.frame;
  const framePath = rectangle(x, page.getHeight() - y - height, width, height);
  page.pushOperators(pushGraphicsState(), framePath, clip(), endPath());
  for (const shape of content.framedShapes) drawShape(page, shape, resources);
  page.pushOperators(popGraphicsState());
  for (const shape of content.marginShapes) drawShape(page, shape, resources);
}

/** Also returns the layout, which depends on the embedded fonts' metrics. */
export async function writeTemplatePdf(
  printout: Printout,
): Promise<{ pdfBytes: Uint8Array; pages: TemplatePage[] }> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.registerFontkit(fontkit);
  pdf.setTitle(printout.title);
  pdf.setCreator('Tambour');
  const preferences = pdf.catalog.getOrCreateViewerPreferences();
  preferences.setPrintScaling(PrintScaling.None);
  preferences.setDuplex(Duplex.Simplex);

  const resources: PdfResources = {
    fonts: {
      regular: await pdf.embedFont(printout.fonts.regular, { subset: true }),
      bold: await pdf.embedFont(printout.fonts.bold, { subset: true }),
    },
    // pdf-lib reads the JPEG from the start of the underlying buffer, so it gets a copy.
    picture: await pdf.embedJpg(new Uint8Array(printout.picture.jpegBytes)),
  };
  const pages = layOutTemplate(printout, createFontMetrics(resources));
  const { width, height } = getPageSize(printout.paperSize);
  for (const content of pages) drawPage(pdf.addPage([width, height]), content, resources);
  return { pdfBytes: await pdf.save(), pages };
}
