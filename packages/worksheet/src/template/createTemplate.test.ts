import fontkit from '@pdf-lib/fontkit';
import { decodePDFRawStream, PDFDict, PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

import { createPrintout } from '../../../../dev/fixtures/printoutFixtures';
import { createTemplate } from './createTemplate';

const FOUR_PAGE_SIZE = { widthMm: 300, heightMm: 300 };

async function createPdf(overrides = {}) {
  return PDFDocument.load((await createTemplate(createPrintout(overrides))).pdfBytes);
}

const listObjects = (pdf) => pdf.context.enumerateIndirectObjects().map(([, object]) => object);

function listEmbeddedFonts(pdf) {
  return listObjects(pdf)
    .filter((object) => object instanceof PDFDict && object.has(PDFName.of('FontFile2')))
    .map((descriptor) => descriptor.lookup(PDFName.of('FontFile2')))
    .map((stream) => fontkit.create(decodePDFRawStream(stream).decode()));
}

const listOutlines = (font) =>
  Array.from({ length: font.numGlyphs }, (_, glyphId) => font.getGlyph(glyphId).path.toSVG());

test.each([
  ['A4', { width: 595, height: 842 }],
  ['Letter', { width: 612, height: 792 }],
])('writes %s pages', async (paperSize, expectedSize) => {
  expect((await createPdf({ paperSize })).getPage(0).getSize()).toEqual(expectedSize);
});

test('the preview has the same pages as the PDF', async () => {
  const { html, pdfBytes } = await createTemplate(createPrintout({ size: FOUR_PAGE_SIZE }));
  expect(html.match(/<svg /g)).toHaveLength(4);
  expect((await PDFDocument.load(pdfBytes)).getPageCount()).toBe(4);
});

test('embeds the picture once for all pages', async () => {
  const images = listObjects(await createPdf({ size: FOUR_PAGE_SIZE })).filter(
    (object) =>
      object instanceof PDFRawStream &&
      object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image'),
  );
  expect(images).toHaveLength(1);
});

test('the embedded font subsets keep their outlines', async () => {
  const { regular, bold } = createPrintout().fonts;
  const sourceOutlines = new Set(
    [regular, bold].map((bytes) => fontkit.create(bytes)).flatMap(listOutlines),
  );
  const subsets = listEmbeddedFonts(await createPdf({ title: 'Роза é.pes' }));
  expect(subsets).toHaveLength(2);
  expect(subsets.flatMap(listOutlines).filter((outline) => !sourceOutlines.has(outline))).toEqual(
    [],
  );
});

test('asks PDF viewers not to scale the print', async () => {
  expect((await createPdf()).catalog.getViewerPreferences().getPrintScaling()).toBe('None');
});

test.each(['桜の花.pes', 'गुलाब.pes', 'وردة.pes', 'กุหลาบ.pes', '🌹\n.pes'])(
  'keeps the name %j as the document title',
  async (title) => {
    expect((await createPdf({ title })).getTitle()).toBe(title);
  },
);

test('escapes the name in the preview', async () => {
  const { html } = await createTemplate(createPrintout({ title: '<script>"a"</script>' }));
  expect(html).toContain('>&lt;script&gt;&quot;a&quot;&lt;/script&gt;</text>');
  expect(html).not.toContain('<script');
});

test('refuses a design beyond the page limit', async () => {
  await expect(createPdf({ size: { widthMm: 3000, heightMm: 3000 } })).rejects.toThrow(RangeError);
});
