import {
  createRows,
  createWorksheetInput,
  extractBodyText,
  extractRowTexts,
  SQUARE_HOOP,
} from '../../../../dev/fixtures/printoutFixtures';
import { createWorksheet } from './createWorksheet';

const createHtml = (overrides = {}) => createWorksheet(createWorksheetInput(overrides)).html;
const createText = (overrides = {}) => extractBodyText(createHtml(overrides));

test('shows the size, stitch count, hoop verdict and estimates', () => {
  expect(createText({ hoop: SQUARE_HOOP })).toContain(
    'Size 60.0 × 40.0 mm Stitches 8,487 Hoop 4 × 4 in, fits Brother Sewing time ≈ 23 min Top thread ≈ 48 m Bobbin ≈ 29 m',
  );
});

test('uses inches and yards', () => {
  expect(createText({ units: 'in' })).toMatch(/2\.36 × 1\.57 in.*≈ 52 yd/);
});

test('names the author, the design and the original file of a renamed design', () => {
  expect(createText({ title: 'Gift', metadata: { author: 'Ann', name: 'ROSE' } })).toContain(
    'By Ann · Design name: ROSE · File: rose.pes',
  );
});

test('says that the design is rotated', () => {
  expect(createText({ rotationDegrees: 90 })).toContain('Turned 90°');
});

test('says so when there is no picture', () => {
  const html = createHtml({ picture: { isBlank: true } });
  expect(html).toContain('This file has no picture to show.');
  expect(html).not.toContain('<img');
});

test.each([
  [1, 1],
  [13, 1],
  [60, 1],
  [102, 1],
  [103, 2],
  [147, 2],
  [500, 6],
])('lists all %i rows in order on %i page(s)', (rowCount, expectedPageCount) => {
  const rows = createRows(rowCount);
  const { html, pageCount } = createWorksheet(createWorksheetInput({ rows }));
  expect(extractRowTexts(html).map((text) => parseInt(text))).toEqual(
    rows.map(({ stepNumber }) => stepNumber),
  );
  expect(pageCount).toBe(expectedPageCount);
});

test('repeats the warning on every page', () => {
  const text = createText({ warning: 'File may be damaged.', rows: createRows(120) });
  expect(text.match(/File may be damaged\./g)).toHaveLength(2);
});

test('moves a shared brand from narrow rows to the column headings', () => {
  const html = createHtml({ rows: createRows(20) });
  expect(extractRowTexts(html)[0]).toBe('1 Spool 1 1,200');
  expect(extractBodyText(html)).toContain('Isacord Stitches');
});

test('keeps the brand in narrow rows when brands differ', () => {
  const rows = [...createRows(20), ...createRows(1, { brand: 'Sulky' })];
  expect(extractRowTexts(createHtml({ rows }))[0]).toBe('1 Spool 1 Isacord 1,200');
});

test('escapes every text that comes from a file or the user', () => {
  const text = '</title><script>"a"</script>';
  const html = createHtml({
    title: text,
    fileName: `${text}.pes`,
    metadata: { author: text, name: text },
    hoop: { ...SQUARE_HOOP, label: text, brand: text },
    rows: createRows(20, { name: text, brand: text, notes: [text] }),
  });
  expect(html).toContain('&lt;script&gt;&quot;a&quot;&lt;/script&gt;');
  expect(html).not.toContain('<script');
});

test('allows only embedded images, fonts and styles', () => {
  expect(createHtml()).toContain(
    `content="default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline';`,
  );
});
