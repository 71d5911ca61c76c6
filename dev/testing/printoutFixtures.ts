import type { Printout, PrintoutHoop, WorksheetInput, WorksheetRow } from '@tambour/worksheet';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const FONT_DIRECTORY = path.join(__dirname, '../../apps/mobile/assets/fonts');

/** The start and frame header of a 1 × 1 px JPEG, which is all that a PDF writer reads. */
const JPEG_HEADER = Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, 1, 0, 1, 3);

export const SQUARE_HOOP: PrintoutHoop = {
  brand: 'Brother',
  label: '4 × 4 in',
  widthMm: 100,
  heightMm: 100,
  shape: 'rect',
  verdictText: 'fits',
};

function readFont(name: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, `${name}.ttf`)));
}

/** A 60 × 40 mm design on A4, with the app's fonts. */
export function createPrintout(overrides: Partial<Printout> = {}): Printout {
  const size = overrides.size ?? { widthMm: 60, heightMm: 40 };
  return {
    title: 'rose.pes',
    size,
    rotationDegrees: 0,
    hoop: null,
    warning: null,
    picture: { jpegBytes: JPEG_HEADER, isBlank: false, ...size },
    units: 'mm',
    paperSize: 'A4',
    fonts: {
      title: readFont('Fraunces-SemiBold'),
      regular: readFont('Inter-Regular'),
      bold: readFont('Inter-SemiBold'),
    },
    ...overrides,
  };
}

export function createRows(
  rowCount: number,
  overrides: Partial<WorksheetRow> = {},
): WorksheetRow[] {
  return Array.from({ length: rowCount }, (_, index) => ({
    stepNumber: index + 1,
    hex: '#FF0000',
    matchHex: null,
    name: `Spool ${index + 1}`,
    brand: 'Isacord',
    notes: [],
    stitchCount: 1200,
    ...overrides,
  }));
}

export function createWorksheetInput(overrides: Partial<WorksheetInput> = {}): WorksheetInput {
  return {
    ...createPrintout(),
    fileName: 'rose.pes',
    metadata: {},
    stitchCount: 8487,
    estimate: { durationMinutes: 23, topThreadMeters: 48, bobbinThreadMeters: 29 },
    rows: createRows(1),
    footnotes: [],
    ...overrides,
  };
}

/** The text of an HTML document's body, with entities left escaped. */
export function extractBodyText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

/** The text of each row of the worksheet's thread tables. */
export function extractRowTexts(html: string): string[] {
  const rows = html.match(/<tr>\s*<td[^]*?<\/tr>/g) ?? [];
  return rows.map((row) => extractBodyText(`<body>${row}`).trim());
}
