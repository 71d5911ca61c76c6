import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getFormat, listFormats } from './formats';

const COLOR_LABELS = { none: 'None', palette: 'Palette', rgb: 'RGB' };

/** The cells of each body row of the first table in docs/formats.md. */
function readDocumentedRows() {
  const text = readFileSync(join(__dirname, '../../../../docs/formats.md'), 'utf8');
  const [, , ...rows] = /(^\|.*\n)+/m.exec(text)[0].trim().split('\n');
  return rows.map((row) =>
    row
      .split('|')
      .slice(1, -1)
      .map((cell) => cell.trim()),
  );
}

function formatExtensions(extensions) {
  const sorted = [...extensions].sort();
  return extensions.length > 5 ? `${sorted[0]} to ${sorted.at(-1)}` : extensions.join(', ');
}

test('the table in docs/formats.md equals the registry', () => {
  const expectedRows = listFormats().map((format) => [
    format.label,
    formatExtensions(format.extensions),
    COLOR_LABELS[format.colorSupport],
    format.matchesSignature ? 'Content' : 'Extension',
    format.isPreviewOnly ? 'Preview only' : 'Yes',
    format.writer ? 'Yes' : '',
  ]);
  expect(readDocumentedRows()).toEqual(expectedRows);
});

test('no two formats share an extension', () => {
  const extensions = listFormats().flatMap((format) => format.extensions);
  expect(new Set(extensions).size).toBe(extensions.length);
});

test("each format's id is its customary extension", () => {
  expect(listFormats().filter(({ id, extensions }) => extensions[0] !== id)).toEqual([]);
});

test('getFormat finds an entry by id', () => {
  expect(getFormat('pes')).toMatchObject({ id: 'pes', label: 'Brother PES' });
});
