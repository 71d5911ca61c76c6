import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import { MM_PER_INCH } from '@tambour/pattern';

export const RASTER_PIXELS_PER_MM = 10;

export interface PdfPage {
  /** Rounded to whole points. */
  size: { width: number; height: number };
  /** With each run of whitespace reduced to one space. */
  text: string;
  /** The longer side of each image, in its own pixels. */
  imageSidesPx: number[];
  /** RGBA, at `RASTER_PIXELS_PER_MM`. */
  raster: { width: number; height: number; data: Uint8Array };
}

async function readPage(page: PDFiumPage): Promise<PdfPage> {
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const imageObjects = [...page.objects()].filter((object) => object.type === 'image');
  const images = await Promise.all(imageObjects.map((image) => image.getImageDataRaw()));
  const text = page.getText().replace(/\s+/g, ' ');
  return {
    size: { width: Math.round(originalWidth), height: Math.round(originalHeight) },
    text,
    imageSidesPx: images.map(({ width, height }) => Math.max(width, height)),
    raster: await page.render({
      scale: (RASTER_PIXELS_PER_MM * MM_PER_INCH) / 72,
      render: 'bitmap',
    }),
  };
}

/** Reads and rasterizes each page with PDFium, which shares no code with the app's PDF writer. */
export async function readPdf(bytes: Uint8Array): Promise<PdfPage[]> {
  const library = await PDFiumLibrary.init();
  const pdf = await library.loadDocument(bytes);
  try {
    const pages: PdfPage[] = [];
    for (const page of pdf.pages()) pages.push(await readPage(page));
    return pages;
  } finally {
    pdf.destroy();
    library.destroy();
  }
}
