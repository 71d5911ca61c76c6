import { getOutcome } from '../../../../../dev/drivers/readerDriver';
import { joinBytes } from '../../../../../dev/fixtures/formats/buildBytes';
import {
  buildCompoundFile,
  buildEmb,
  buildImageStream,
  buildPropertySet,
  DESIGN_STREAM_NAME,
  JPEG_BYTES,
} from '../../../../../dev/fixtures/formats/buildEmb';
import { createDataView } from '../byteCursor';
import { readDesign } from '../readDesign';
import { openCompoundFile } from './compoundFile';

const BMP_BYTES = joinBytes('42 4D 01 02 03 04');

const readPreview = (streams) => readDesign(buildEmb(streams), 'rose.emb').preview;
const buildDesignStream = (values) => ({ [DESIGN_STREAM_NAME]: buildPropertySet(values) });

describe('properties', () => {
  test('an EMB file opens as a preview', () => {
    expect(readDesign(buildEmb(), 'rose.emb')).toMatchObject({
      outcome: 'previewOnly',
      formatId: 'emb',
      preview: {
        widthMm: 30,
        heightMm: 20,
        stitchCount: 120,
        threads: [
          { hex: '#1C293D', brand: 'Isacord 40', code: '0670', name: 'Navy' },
          { hex: '#FF0000' },
        ],
        threadStitchCounts: [100, 20],
        metadata: { name: 'Rose' },
        imageBytes: JPEG_BYTES,
      },
    });
  });

  test('the extension tells ART from EMB', () => {
    expect(readDesign(buildEmb(), 'rose.ART').formatId).toBe('art');
  });

  test('the chart PES is not a thread brand', () => {
    expect(readPreview().threads[1]).toMatchObject({ brand: null, code: null });
  });

  test('the text list replaces a damaged thread table', () => {
    const threadText = '1\t5\t\t120\t9.5\t1800\tRed\tMadeira\t0\t255\n\0';
    const streams = buildDesignStream({ 6: 120, 16: 18, 17: 18, 18: BMP_BYTES, 34: threadText });
    expect(readPreview(streams)).toMatchObject({
      threads: [{ hex: '#FF0000', brand: 'Madeira', code: '1800', name: 'Red' }],
      threadStitchCounts: [120],
    });
  });

  test('a design without a thread list has one assumed color', () => {
    expect(readPreview(buildDesignStream({ 6: 120, 16: 18, 17: 18 }))).toMatchObject({
      threads: [{ isAssumed: true }],
      threadStitchCounts: [null],
    });
  });

  test.each([
    ['no extent and one declared stitch', 'empty', { 6: 1, 16: 0, 17: 0 }],
    ['a size that is not a number', 'unsupported', { 6: 9, 16: NaN, 17: 18 }],
    ['a side above 2 m', 'dimensionsTooLarge', { 6: 9, 16: 18, 17: 2001 * 180 }],
  ])('%s gives %s', (_, expectedOutcome, values) => {
    expect(getOutcome(buildEmb(buildDesignStream(values)), 'a.emb')).toBe(expectedOutcome);
  });

  test('another compound file is unsupported', () => {
    expect(getOutcome(buildCompoundFile({ WordDocument: BMP_BYTES }), 'a.emb')).toBe('unsupported');
  });
});

describe('picture', () => {
  test('the BMP replaces a damaged JPEG', () => {
    const TRUEVIEW_ICON = joinBytes('09000000 789C FFFF');
    const DESIGN_ICON = buildImageStream(BMP_BYTES);
    expect(readPreview({ TRUEVIEW_ICON, DESIGN_ICON }).imageBytes).toEqual(BMP_BYTES);
  });

  test("ART's byte transform is undone", () => {
    const TRUEVIEW_ICON = buildImageStream(BMP_BYTES).map(
      (byte) => ((byte >> 1) | (byte << 7)) ^ 0xd2,
    );
    expect(readPreview({ TRUEVIEW_ICON }).imageBytes).toEqual(BMP_BYTES);
  });

  test.each([
    ['inflates beyond its declared length', buildImageStream(joinBytes(JPEG_BYTES, '00'), 9)],
    ['declares 4 GB', buildImageStream(JPEG_BYTES, 0xffffffff)],
    ['holds no picture', buildImageStream(joinBytes('01 02 03'))],
  ])('a stream that %s gives no picture', (_, TRUEVIEW_ICON) => {
    expect(readPreview({ TRUEVIEW_ICON }).imageBytes).toBeNull();
  });
});

describe('container', () => {
  test('a stream whose allocation table exceeds the header is read whole', () => {
    const content = new Uint8Array(7_400_000).fill(7, -600);
    const stream = openCompoundFile(buildCompoundFile({ content }))('content');
    expect([stream.length, stream.indexOf(7)]).toEqual([content.length, content.length - 600]);
  });

  test('a cyclic sector chain is refused', () => {
    const bytes = buildEmb();
    const view = createDataView(bytes);
    const directorySector = view.getUint32(0x30, true);
    const tableOffset = (view.getUint32(0x4c, true) + 1) * 512;
    view.setUint32(tableOffset + directorySector * 4, directorySector, true);
    expect(getOutcome(bytes, 'a.emb')).toBe('unsupported');
  });
});
