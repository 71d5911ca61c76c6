import escapeHtml from 'escape-html';

import { createHtmlDocument, createPictureUri, type HtmlDocument } from '../htmlDocument';
import { getPageSize } from '../paper';
import type { Printout } from '../printout';
import { formatNumbers, formatRectPath, type Shape, type TemplatePage } from './shapes';

/** The PDF's text is not kerned, and the layout measured it that way. */
const PREVIEW_CSS =
  'svg { display: block; font-kerning: none; text-rendering: geometricPrecision; }';

const FONT_WEIGHTS = { regular: 400, bold: 600 };

function renderShape(shape: Shape): string {
  switch (shape.kind) {
    case 'picture': {
      const matrix = formatNumbers(shape.width, 0, 0, shape.height, shape.x, shape.y);
      return `<use href="#picture" transform="matrix(${matrix})"/>`;
    }
    case 'path': {
      const { data, fillHex = 'none', strokeHex, strokeWidth, dashLengths } = shape;
      return `<path d="${data}" fill="${fillHex}" stroke="${strokeHex}" stroke-width="${strokeWidth}"
stroke-dasharray="${dashLengths?.join(' ') ?? 'none'}"/>`;
    }
    case 'text': {
      const { text, x, y, size, weight, fillHex } = shape;
      return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${FONT_WEIGHTS[weight]}"
fill="${fillHex}">${escapeHtml(text)}</text>`;
    }
  }
}

/** Draws the pages as SVG. The first page defines the picture as a unit square, for all to use. */
export function createTemplatePreview(
  printout: Printout,
  pages: readonly TemplatePage[],
): HtmlDocument {
  const { width, height } = getPageSize(printout.paperSize);
  const pictureDefinition = `<defs><image id="picture" width="1" height="1" preserveAspectRatio="none"
href="${createPictureUri(printout.picture)}"/></defs>`;
  const svgPages = pages.map(
    ({ framedShapes, frame, marginShapes }, pageIndex) =>
      `<svg viewBox="0 0 ${width} ${height}">${pageIndex === 0 ? pictureDefinition : ''}
<clipPath id="frame-${pageIndex}"><path d="${formatRectPath(frame)}"/></clipPath>
<g clip-path="url(#frame-${pageIndex})">${framedShapes.map(renderShape).join('')}</g>
${marginShapes.map(renderShape).join('')}</svg>`,
  );
  return createHtmlDocument(printout, PREVIEW_CSS, svgPages);
}
