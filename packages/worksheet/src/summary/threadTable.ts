import { formatCount } from '@tambour/pattern';
import escapeHtml from 'escape-html';

import { PRINT_COLORS } from '../paper';
import { joinParts } from '../printout';
import type { TableLayout } from './tableLayout';

/** One step in sewing order. Every string is plain text. */
export interface WorksheetRow {
  stepNumber: number;
  /** Null for a machine function, which has no thread. */
  hex: string | null;
  /** The color of the matched spool, shown beside `hex`. */
  matchHex: string | null;
  name: string;
  brand: string | null;
  /** The most important first: a narrow column cuts off the end. */
  notes: readonly string[];
  stitchCount: number | null;
}

/** Inline SVG, because print engines leave out CSS backgrounds. */
function renderSwatch({ hex, matchHex }: WorksheetRow): string {
  const fills = [
    hex && `<rect width="24" height="14" fill="${escapeHtml(hex)}"/>`,
    matchHex && `<rect x="12" width="12" height="14" fill="${escapeHtml(matchHex)}"/>`,
  ];
  const dash = hex === null ? ' stroke-dasharray="2 1.5"' : '';
  const outline = `<rect width="24" height="14" fill="none" stroke="${PRINT_COLORS.textMuted}"${dash}/>`;
  return `<svg viewBox="0 0 24 14" preserveAspectRatio="none">${fills.filter(Boolean).join('')}${outline}</svg>`;
}

function renderRow(row: WorksheetRow, sharedBrand: string | null): string {
  const detail = joinParts([sharedBrand === null && row.brand, ...row.notes]);
  return `<tr>
<td class="tick"><div></div></td>
<td class="step">${row.stepNumber}</td>
<td class="swatch">${renderSwatch(row)}</td>
<td><div class="thread"><b>${escapeHtml(row.name)}</b> <small>${escapeHtml(detail)}</small>
<span>${row.stitchCount === null ? '' : formatCount(row.stitchCount)}</span></div></td>
</tr>`;
}

/** The brand of every thread in `rows`; null when they differ or have none. */
function findSharedBrand(rows: readonly WorksheetRow[]): string | null {
  const brands = new Set(rows.filter(({ hex }) => hex !== null).map(({ brand }) => brand));
  return brands.size === 1 ? [...brands][0] : null;
}

/** Side-by-side tables that read downward. Narrow ones name a shared brand once, in the heading. */
export function renderThreadTables(
  rows: readonly WorksheetRow[],
  { columnCount, density }: TableLayout,
): string {
  const sharedBrand = columnCount > 1 ? findSharedBrand(rows) : null;
  const heading = `<thead><tr><th class="tick"></th><th class="step"></th><th class="swatch"></th>
<th><div><span>${escapeHtml(sharedBrand ?? 'Thread')}</span> <span>Stitches</span></div></th></tr></thead>`;
  const columnRowCount = Math.ceil(rows.length / columnCount);
  const tables = Array.from({ length: columnCount }, (_, columnIndex) => {
    const columnRows = rows.slice(columnIndex * columnRowCount, (columnIndex + 1) * columnRowCount);
    if (columnRows.length === 0) return '<div></div>';
    const body = columnRows.map((row) => renderRow(row, sharedBrand)).join('');
    return `<div><table>${heading}<tbody>${body}</tbody></table></div>`;
  });
  return `<div class="tables ${density}">${tables.join('')}</div>`;
}
