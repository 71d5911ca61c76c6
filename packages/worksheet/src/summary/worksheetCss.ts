import { PAGE_SLACK_POINTS } from '../htmlDocument';
import { PRINT_COLORS } from '../paper';
import { ROW_HEIGHT_POINTS } from './tableLayout';

const { text, textMuted, rule, warning } = PRINT_COLORS;

const ELLIPSIS = 'overflow: hidden; text-overflow: ellipsis; white-space: nowrap;';
const BOTTOM_PADDING_POINTS = 14;

const ROW_HEIGHT_CSS = Object.entries(ROW_HEIGHT_POINTS)
  .map(([density, height]) => `.${density} td { height: ${height}pt; }`)
  .join('\n');

/**
 * The picture takes the height that the heading, figures and table leave. No text is below 6 pt,
 * the 8 px to which Android's WebView would enlarge it.
 */
export const WORKSHEET_CSS = `
.page { display: flex; flex-direction: column; padding: 36pt 40pt ${BOTTOM_PADDING_POINTS}pt; }
@media screen { .page { padding-bottom: ${BOTTOM_PADDING_POINTS + PAGE_SLACK_POINTS}pt; } }
.page > * { flex: none; }

header { padding-bottom: 8pt; border-bottom: 1.25pt solid ${text}; }
header > div { display: flex; align-items: baseline; justify-content: space-between; }
h1 { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
  font: 600 23pt/28pt Fraunces, Inter, serif; overflow-wrap: anywhere; }
h1.long { font-size: 13pt; line-height: 17pt; }
header span { flex: none; margin-left: 16pt; font-size: 9pt; color: ${textMuted}; }
header p { ${ELLIPSIS} font-size: 9pt; line-height: 13pt; color: ${textMuted}; }
header .warning { font-weight: 600; color: ${warning}; }

.page > .overview { flex: 1; min-height: 0; display: flex; flex-direction: column; padding: 10pt 0; }
figure { flex: 1; position: relative; }
img { position: absolute; width: 100%; height: 100%; object-fit: contain; }
figcaption { position: absolute; top: 50%; width: 100%; text-align: center; font-size: 9pt; color: ${textMuted}; }
dl { display: flex; justify-content: space-between; gap: 14pt; margin-top: 10pt; }
dl > div { flex: none; }
dd span { display: inline-block; }
dl > .flexible { flex: 0 1 auto; min-width: 0; overflow-wrap: anywhere; }
dt, dd + dd { ${ELLIPSIS} font-size: 8.5pt; line-height: 12pt; font-weight: 400; color: ${textMuted}; }
dd { font-size: 11.5pt; line-height: 15pt; font-weight: 600; }
.page > .overview.small { flex-direction: row; gap: 16pt; padding: 6pt 0; }
.small dl { display: grid; grid-template-columns: auto 1fr; align-content: center; gap: 6pt 20pt; width: 190pt; margin: 0; }
.small .flexible { grid-column: 1 / 3; }
.small.dense dl { width: 290pt; }
.small dt, .small dd + dd { font-size: 7.5pt; line-height: 10pt; }
.small dd:first-of-type { font-size: 10pt; line-height: 13pt; }

.tables { display: flex; gap: 12pt; }
header + .tables { margin: 10pt 0 auto; }
.tables > div { flex: 1; min-width: 0; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th { font-size: 7.5pt; line-height: 13pt; font-weight: 400; color: ${textMuted}; }
th div { display: flex; justify-content: space-between; gap: 4pt; }
th span:first-child { ${ELLIPSIS} }
th, td { border-bottom: 0.5pt solid ${rule}; }
${ROW_HEIGHT_CSS}
.tick { width: 1.3em; }
.tick div { width: 1em; height: 1em; border: 0.75pt solid ${textMuted}; }
.step { width: 2.5em; padding-right: 0.5em; text-align: right; white-space: nowrap; }
.swatch { width: 2.5em; }
.swatch svg { display: block; width: 2em; height: 1.3em; }
th.tick, th.step, th.swatch { font-size: inherit; }
.thread { display: grid; grid-template-columns: minmax(0, 1fr) auto; column-gap: 0.5em; }
.thread b, .thread small { ${ELLIPSIS} }
.thread b { font-weight: 600; }
.thread small { grid-area: 2 / 1 / 3 / 3; color: ${textMuted}; }
.step, .thread span { font-variant-numeric: tabular-nums; }

.wide { font-size: 10pt; line-height: 14pt; }
.wide .swatch { width: 3.4em; }
.wide .swatch svg { width: 2.6em; height: 1.4em; }
.wide .thread { grid-template-columns: minmax(0, auto) minmax(35%, 1fr) 4.5em; align-items: baseline; }
.wide .thread small { grid-area: auto; font-size: 9pt; text-align: right; }
.wide .thread span { text-align: right; }
.medium { font-size: 9pt; line-height: 11pt; }
.medium small { font-size: 7.5pt; line-height: 9.5pt; }
.narrow { font-size: 7.5pt; line-height: 9pt; }
.narrow small { font-size: 6.5pt; line-height: 8pt; }
.dense { font-size: 6.5pt; line-height: 6.75pt; }
.dense small { font-size: 6pt; }
.dense .thread b, .dense .thread small { margin: -1pt 0; padding: 1pt 0; }

footer { display: flex; justify-content: space-between; gap: 12pt; padding-top: 5pt;
  font-size: 7.5pt; line-height: 10pt; color: ${textMuted}; }
footer span + span { flex: none; }
`;
