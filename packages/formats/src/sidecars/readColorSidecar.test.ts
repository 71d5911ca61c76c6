import fc from 'fast-check';

import { encodeLatin1, joinBytes } from '../../../../dev/fixtures/formats/buildBytes';
import { applyMutations, mutationsArbitrary } from '../../../../dev/fixtures/formats/mutations';
import { DesignReadError } from '../reading/designReadError';
import { isColorSidecarName, readColorSidecar } from './readColorSidecar';

const SIDECARS = {
  inf: joinBytes(
    '00000001 00000008 00000029 00000002',
    '0016 0001 FF0000 0001',
    encodeLatin1('BERNINA\0Ruby\0'),
    '000B 0002 0000FF 0002 00 00',
  ),
  edr: joinBytes('FF000000 0000FF00'),
  rgb: joinBytes('FF000000 0000FF00'),
  col: encodeLatin1('2\r\n59,255,0,0\r\n25,0,0,255\r\n'),
};

const readHexes = (bytes, fileName) => readColorSidecar(bytes, fileName).map(({ hex }) => hex);

test.each(Object.keys(SIDECARS))('%s lists its colors in sewing order', (extension) => {
  expect(readHexes(SIDECARS[extension], `rose.${extension}`)).toEqual(['#FF0000', '#0000FF']);
});

test('INF gives the brand and the name', () => {
  expect(readColorSidecar(SIDECARS.inf, 'rose.inf')).toMatchObject([
    { brand: 'BERNINA', name: 'Ruby', isAssumed: false },
    { brand: null, name: null },
  ]);
});

test.each([
  ['LF line ends and no final one', '2\n0,255,0,0\n1,0,0,255'],
  ['a byte order mark', '\xEF\xBB\xBF2\r\n0,255,0,0\r\n1,0,0,255\r\n'],
  ['spaces, blank lines and an end-of-file mark', ' 2\r\n\r\n0, 255, 0, 0\r\n1, 0, 0, 255\r\n\x1A'],
  ["a spreadsheet's separators", '2;;;\r\n0;255;0;0\r\n1;0;0;255\r\n'],
])('COL with %s reads like a clean file', (_, text) => {
  expect(readHexes(encodeLatin1(text), 'rose.col')).toEqual(['#FF0000', '#0000FF']);
});

test.each([
  ['a COL file with a missing line', 'a.col', '2\r\n0,255,0,0\r\n'],
  ['a COL channel above 255', 'a.col', '1\r\n0,256,0,0\r\n'],
  ['a Windows setup file', 'autorun.inf', '[autorun]\r\nopen=setup.exe\r\n'],
  ['an INF count beyond the file', 'a.inf', '\0\0\0\x01\0\0\0\x08\0\0\0\0\xFF\xFF\xFF\xFF'],
  ['text named RGB', 'a.rgb', '255 0 0 red\n'],
  ['a JPEG named EDR', 'a.edr', '\xFF\xD8\xFF\xE0\0\x10JFIF\0\x01'],
  ['an empty file', 'a.edr', ''],
  ['another extension', 'a.dst', '\xFF\0\0\0'],
])('%s is refused', (_, fileName, content) => {
  expect(() => readColorSidecar(encodeLatin1(content), fileName)).toThrow(DesignReadError);
});

test.each(Object.keys(SIDECARS))('a mutated %s gives colors or a typed refusal', (extension) => {
  const property = fc.property(mutationsArbitrary, (mutations) => {
    try {
      const hexes = readHexes(applyMutations(SIDECARS[extension], mutations), `a.${extension}`);
      return hexes.every((hex) => /^#[0-9A-F]{6}$/.test(hex));
    } catch (error) {
      return error instanceof DesignReadError;
    }
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test.each([
  ['Rose.INF', true],
  ['rose.dst.edr', true],
  ['rose.dst', false],
  ['inf', false],
])('isColorSidecarName(%j) is %s', (fileName, expected) => {
  expect(isColorSidecarName(fileName)).toBe(expected);
});
