import {
  formatCount,
  formatDuration,
  formatSize,
  formatThreadLength,
  type PatternMetadata,
  type SewingEstimate,
} from '@tambour/pattern';
import escapeHtml from 'escape-html';

import { createHtmlDocument, createPictureUri, type HtmlDocument } from '../htmlDocument';
import { describeHoop, describeRotation, joinParts, type Printout } from '../printout';
import { chooseTableLayout, type TableLayout } from './tableLayout';
import { renderThreadTables, type WorksheetRow } from './threadTable';
import { WORKSHEET_CSS } from './worksheetCss';

export interface WorksheetInput extends Printout {
  /** Shown when it differs from `title`. */
  fileName: string;
  metadata: PatternMetadata;
  stitchCount: number;
  /** Null for a preview-only design, whose `stitchCount` includes jumps. */
  estimate: SewingEstimate | null;
  rows: readonly WorksheetRow[];
  /** Plain sentences for the foot of each page. */
  footnotes: readonly string[];
}

/** A longer title is set smaller, on up to two lines. */
const MAX_LARGE_TITLE_LENGTH = 32;

function renderHeader({ title, fileName, metadata, warning }: WorksheetInput): string {
  const byline = joinParts([
    metadata.author && `By ${metadata.author}`,
    metadata.name && `Design name: ${metadata.name}`,
    fileName !== title && `File: ${fileName}`,
  ]);
  const titleClass = title.length > MAX_LARGE_TITLE_LENGTH ? ' class="long"' : '';
  return `<header><div><h1${titleClass}>${escapeHtml(title)}</h1><span>Tambour</span></div>
${byline && `<p>${escapeHtml(byline)}</p>`}
${warning === null ? '' : `<p class="warning">${escapeHtml(warning)}</p>`}</header>`;
}

function renderFigure(label: string, value: string, note?: string | null): string {
  const noteHtml = note ? `<dd>${escapeHtml(note)}</dd>` : '';
  // A value that wraps breaks after a comma, rather than inside a size.
  const valueHtml = escapeHtml(value).replaceAll(', ', ',</span> <span>');
  return `<dt>${label}</dt><dd><span>${valueHtml}</span></dd>${noteHtml}`;
}

function renderFigures(input: WorksheetInput): string {
  const { size, rotationDegrees, stitchCount, hoop, estimate, units } = input;
  const stitchNote = estimate === null ? 'includes jumps' : null;
  const hoopText = hoop === null ? 'None chosen' : describeHoop(hoop);
  const figures = [
    `<div>${renderFigure('Size', formatSize(size, units), describeRotation(rotationDegrees))}</div>`,
    `<div>${renderFigure('Stitches', formatCount(stitchCount), stitchNote)}</div>`,
    `<div class="flexible">${renderFigure('Hoop', hoopText, hoop?.brand)}</div>`,
  ];
  if (estimate !== null) {
    const topThread = formatThreadLength(estimate.topThreadMeters, units);
    const bobbinThread = formatThreadLength(estimate.bobbinThreadMeters, units);
    figures.push(
      `<div>${renderFigure('Sewing time', formatDuration(estimate.durationMinutes))}</div>`,
      `<div>${renderFigure('Top thread', topThread, `Bobbin ${bobbinThread}`)}</div>`,
    );
  }
  return `<dl>${figures.join('')}</dl>`;
}

function renderOverview(input: WorksheetInput, { isPictureSmall, density }: TableLayout): string {
  const picture = input.picture.isBlank
    ? '<figcaption>This file has no picture to show.</figcaption>'
    : `<img alt="The design" src="${createPictureUri(input.picture)}">`;
  return `<div class="overview ${density}${isPictureSmall ? ' small' : ''}">
<figure>${picture}</figure>${renderFigures(input)}</div>`;
}

function renderFooter(input: WorksheetInput, pageIndex: number, pageCount: number): string {
  const hasMatch = input.rows.some(({ matchHex }) => matchHex !== null);
  const notes = [
    ...input.footnotes,
    ...(hasMatch ? ['Split swatches show the design’s color, then the matched thread.'] : []),
  ];
  const pageLabel = pageCount > 1 ? `Page ${pageIndex + 1} of ${pageCount}` : '';
  return `<footer><span>${escapeHtml(notes.join(' '))}</span><span>${pageLabel}</span></footer>`;
}

/** The worksheet as HTML, for both the preview and the print engine. */
export function createWorksheet(input: WorksheetInput): HtmlDocument {
  const layout = chooseTableLayout(input.rows.length);
  const remainingRows = [...input.rows];
  const pages = layout.pageRowCounts.map((rowCount, pageIndex) =>
    [
      renderHeader(input),
      pageIndex === 0 ? renderOverview(input, layout) : '',
      renderThreadTables(remainingRows.splice(0, rowCount), layout),
      renderFooter(input, pageIndex, layout.pageRowCounts.length),
    ].join(''),
  );
  return createHtmlDocument(input, WORKSHEET_CSS, pages);
}
