import { readHexes, readPattern } from '../../../../../dev/drivers/readerDriver';
import {
  buildHeader,
  encodeInteger,
  encodeLatin1,
  joinBytes,
} from '../../../../../dev/fixtures/formats/buildBytes';
import { buildPecBlock, buildPes } from '../../../../../dev/fixtures/formats/buildFiles';
import { PEC_RECORDS } from '../../../../../dev/fixtures/formats/sampleFiles';

const NO_METADATA = '00 00 00 00 00';
const FIRST_OBJECT = joinBytes('0100 FFFF0000 0700', encodeLatin1('CEmbOne'));
const PALETTE_HEXES = ['#ED171F', '#0A55A3'];

const buildString = (text) => joinBytes(encodeInteger(text.length, 1), encodeLatin1(text));

function buildThread(
  rgb,
  { code = buildString('800'), type = '0A', name = 'Poppy', brand = 'Sulky' } = {},
) {
  return joinBytes(code, `${rgb} 00 ${type} 000000`, buildString(name), buildString(brand), '00');
}

function buildFile({ threads, trailerRgb = null, colorIndexes = [5, 2], version = '0060' }) {
  const table = joinBytes(encodeInteger(threads.length, 2), ...threads);
  const editorSection = joinBytes(NO_METADATA, '0100 8200 B400 FFFF 0200', table, FIRST_OBJECT);
  const indexList = Uint8Array.of(colorIndexes.length - 1, ...colorIndexes);
  const trailer = trailerRgb
    ? joinBytes(buildHeader(128 + 144 * colorIndexes.length, { 0: indexList }), trailerRgb)
    : '';
  const pecBlock = buildPecBlock(PEC_RECORDS, { colorIndexes });
  return buildPes(version, editorSection, joinBytes(pecBlock, trailer));
}

describe('metadata', () => {
  test('the five strings are read from version 4, and the name replaces the label', () => {
    const strings = ['Größe', 'Flowers', 'Ana', 'red', 'For towels'].map(buildString);
    const bytes = buildPes('0040', joinBytes(...strings), buildPecBlock(PEC_RECORDS));
    expect(readPattern(bytes, 'pes').metadata).toEqual({
      name: 'Größe',
      category: 'Flowers',
      author: 'Ana',
      keywords: 'red',
      comments: 'For towels',
    });
  });

  test('a corrupt editor section loses only the metadata', () => {
    const bytes = buildPes('0100', 'FF FF FF 41', buildPecBlock(PEC_RECORDS));
    expect(readPattern(bytes, 'pes')).toMatchObject({
      stitchCount: 5,
      metadata: { name: 'Rose' },
      threads: PALETTE_HEXES.map((hex) => ({ hex })),
    });
  });
});

describe('thread table', () => {
  test('a table with one entry per block gives the threads in order', () => {
    const bytes = buildFile({ threads: [buildThread('112233'), buildThread('445566')] });
    expect(readPattern(bytes, 'pes').threads).toMatchObject([
      { hex: '#112233', brand: 'Sulky', code: '800', name: 'Poppy' },
      { hex: '#445566' },
    ]);
  });

  test('UTF-16 strings are recognized by their prefix', () => {
    const threads = [buildThread('F0F0F0', { code: 'FFFEFF03 3000 3000 3100' })];
    const [thread] = readPattern(buildFile({ threads, version: '0080' }), 'pes').threads;
    expect(thread).toMatchObject({ code: '001', hex: '#F0F0F0' });
  });

  test("Brother's chart and palette index become a brand and a name", () => {
    const threads = [buildThread('ED171F', { name: '5', brand: 'EMBROIDERY' })];
    const [thread] = readPattern(buildFile({ threads }), 'pes').threads;
    expect(thread).toMatchObject({ brand: 'Brother', name: 'Red' });
  });

  test('the trailer selects among distinct threads', () => {
    const threads = ['111111', '222222', '333333'].map((rgb) => buildThread(rgb, { name: rgb }));
    const bytes = buildFile({ threads, trailerRgb: '333333 111111' });
    expect(readPattern(bytes, 'pes').threads).toMatchObject([
      { hex: '#333333', name: '333333' },
      { hex: '#111111', name: '111111' },
    ]);
  });

  test('a trailer in B, G, R order yields to the table', () => {
    const threads = [buildThread('112233'), buildThread('445566')];
    const bytes = buildFile({ threads, trailerRgb: '332211 665544' });
    expect(readHexes(bytes, 'pes')).toEqual(['#112233', '#445566']);
  });

  test('the palette continues a table that runs out', () => {
    const bytes = buildFile({ threads: [buildThread('112233')] });
    expect(readHexes(bytes, 'pes')).toEqual(['#112233', PALETTE_HEXES[1]]);
  });

  test('a file without objects is walked from the metadata to the table', () => {
    const table = joinBytes('0200', buildThread('112233'), buildThread('445566'));
    const editorSection = joinBytes(NO_METADATA, new Uint8Array(36 + 1 + 24 + 6), table, '0000');
    const bytes = buildPes('0060', editorSection, buildPecBlock(PEC_RECORDS));
    expect(readHexes(bytes, 'pes')).toEqual(['#112233', '#445566']);
  });

  test.each([
    ['an appliqué entry', buildThread('000000', { type: '02' }), 'appliquePosition'],
    ["an entry with the function's color", buildThread('FFC896'), 'appliquePosition'],
    ['an entry with another color', buildThread('FFF08D'), null],
  ])('the table decides whether index 63 is a function: %s', (_, thread, expectedFunction) => {
    const bytes = buildFile({ threads: [thread, buildThread('445566')], colorIndexes: [63, 2] });
    expect(readPattern(bytes, 'pes').threads[0].machineFunction).toBe(expectedFunction);
  });
});
