import { fromByteArray } from 'base64-js';
import escapeHtml from 'escape-html';

import { getPageSize, PRINT_COLORS } from './paper';
import type { Printout, PrintoutPicture } from './printout';

export interface HtmlDocument {
  /** Self-contained: it has no script and loads nothing. */
  html: string;
  pageCount: number;
  /** Width / height of one page on screen, with the gutter around it. */
  pageAspectRatio: number;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

const CSS_PIXELS_PER_POINT = 96 / 72;
const SCREEN_GUTTER_POINTS = 27;
/** Unused height at the bottom of each sheet, so that a print engine's rounding adds no blank page. */
export const PAGE_SLACK_POINTS = 16;

export function createPictureUri({ jpegBytes }: PrintoutPicture): string {
  return `data:image/jpeg;base64,${fromByteArray(jpegBytes)}`;
}

function createFontFace(family: string, weight: number, bytes: Uint8Array): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap;
    src: url(data:font/ttf;base64,${fromByteArray(bytes)}); }`;
}

/**
 * Wraps `pages` (HTML) in a document that prints one sheet each and shows them as paper on screen.
 *
 * Each page is exactly as wide as the paper and has a fixed height. Android's WebView prints that
 * at 100%. iOS's print formatter lays out 1.25 CSS pixels per point instead of 1.33, finds the
 * page too wide and shrinks it to the paper's width, which gives the same result. The margins are
 * padding, because the two engines treat page margins differently.
 */
export function createHtmlDocument(
  { title, paperSize, fonts }: Printout,
  css: string,
  pages: readonly string[],
): HtmlDocument {
  const { width, height } = getPageSize(paperSize);
  const screenWidth = width + 2 * SCREEN_GUTTER_POINTS;
  const html = `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=${Math.ceil(screenWidth * CSS_PIXELS_PER_POINT)}">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>${escapeHtml(title)}</title>
<style>
${createFontFace('Fraunces', 600, fonts.title)}
${createFontFace('Inter', 400, fonts.regular)}
${createFontFace('Inter', 600, fonts.bold)}
@page { size: ${width}pt ${height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { width: ${width}pt; color: ${PRINT_COLORS.text}; font-family: Inter, sans-serif; }
.page { height: ${height - PAGE_SLACK_POINTS}pt; overflow: hidden; }
.page + .page { page-break-before: always; }
@media screen {
  body { margin: 0 auto; }
  .page { height: ${height}pt; margin: ${SCREEN_GUTTER_POINTS}pt 0; background: ${PRINT_COLORS.paper};
    box-shadow: 0 4pt 20pt rgba(20, 16, 10, 0.2); }
}
${css}
</style>
</head>
<body>${pages.map((page) => `<section class="page">${page}</section>`).join('\n')}</body>
</html>`;
  return {
    html,
    pageCount: pages.length,
    pageAspectRatio: screenWidth / (height + 2 * SCREEN_GUTTER_POINTS),
  };
}
