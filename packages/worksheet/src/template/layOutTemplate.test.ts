import { createPrintout, SQUARE_HOOP } from '../../../../dev/fixtures/printoutFixtures';
import { POINTS_PER_MM } from '../paper';
import { layOutTemplate } from './layOutTemplate';
import { OVERLAP_POINTS } from './tileGrid';

/** A monospaced font without Japanese characters. */
const metrics = {
  measureText: (text, { size }) => [...text].length * size * 0.5,
  hasGlyph: (character) => character.codePointAt(0) < 0x3000,
};

const layOutPages = (overrides = {}) => layOutTemplate(createPrintout(overrides), metrics);
const findPicture = (page) => page.framedShapes.find(({ kind }) => kind === 'picture');
const listTexts = (page) => page.marginShapes.flatMap(({ text }) => text ?? []);

const FOUR_PAGE_SIZE = { widthMm: 300, heightMm: 300 };

test('centers the picture in the frame at its physical size', () => {
  const [page] = layOutPages();
  const { x, width, height } = findPicture(page);
  expect([width / POINTS_PER_MM, height / POINTS_PER_MM]).toEqual([60, 40]);
  expect(x + width / 2).toBeCloseTo(page.frame.x + page.frame.width / 2);
});

test.each([
  [190, 245, 'A4', 1],
  [190, 245, 'Letter', 2],
  [192, 100, 'A4', 2],
  [300, 300, 'A4', 4],
  [400, 100, 'Letter', 3],
  [0, 0, 'A4', 1],
])('a %i × %i mm design on %s takes %i page(s)', (widthMm, heightMm, paperSize, pageCount) => {
  expect(layOutPages({ size: { widthMm, heightMm }, paperSize })).toHaveLength(pageCount);
});

test('adjacent pages repeat a strip as wide as the overlap', () => {
  const pages = layOutPages({ size: FOUR_PAGE_SIZE });
  const [topLeft, topRight, bottomLeft] = pages.map(findPicture);
  const { width, height } = pages[0].frame;
  expect(topLeft.x - topRight.x).toBeCloseTo(width - OVERLAP_POINTS);
  expect(topLeft.y - bottomLeft.y).toBeCloseTo(height - OVERLAP_POINTS);
});

test('each tile has a dashed line for each adjacent page', () => {
  const pages = layOutPages({ size: { widthMm: 400, heightMm: 100 } });
  const countDashedLines = (page) => page.framedShapes.filter((shape) => shape.dashLengths).length;
  expect(pages.map(countDashedLines)).toEqual([1, 2, 1]);
});

test('labels each tile with its page, row and column', () => {
  expect(listTexts(layOutPages({ size: FOUR_PAGE_SIZE })[2])).toEqual(
    expect.arrayContaining(['Page 3 of 4', 'Row 2, column 1']),
  );
});

test('a hoop larger than the paper adds a note and no page', () => {
  const pages = layOutPages({ hoop: { ...SQUARE_HOOP, widthMm: 240, heightMm: 360 } });
  expect(pages).toHaveLength(1);
  expect(listTexts(pages[0]).join()).toContain('The hoop’s outline runs off the paper.');
});

test('outlines the hoop at its physical size', () => {
  const [page] = layOutPages({ hoop: SQUARE_HOOP });
  expect(page.framedShapes.map(({ data }) => data).join()).toContain('h283.465 v283.465');
});

test('the ruler has baselines of 50 mm and 2 in', () => {
  const paths = layOutPages()[0].marginShapes.map(({ data }) => data);
  expect(paths.join()).toMatch(/l141\.732 0.*l144 0/);
});

test('prints the warning on every page', () => {
  const pages = layOutPages({ size: FOUR_PAGE_SIZE, warning: 'File may be damaged.' });
  expect(pages.filter((page) => listTexts(page).includes('File may be damaged.'))).toHaveLength(4);
});

test.each([
  ['Роза.pes', 'Роза.pes'],
  ['Cafe\u0301.pes', 'Café.pes'],
  ['桜の花 4x4.pes', '… 4x4.pes'],
  ['桜の花.pes', 'Embroidery design'],
  ['x'.repeat(120), `${'x'.repeat(58)}…`],
])('the title %s prints as %s', (title, expectedTitle) => {
  expect(listTexts(layOutPages({ title })[0])[0]).toBe(expectedTitle);
});
