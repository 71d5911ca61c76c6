import { getSizeMm } from '@tambour/pattern';

import {
  getOutcome,
  listBlockPoints,
  readCommands,
  readHexes,
  readPattern,
} from '../../../../../dev/drivers/readerDriver';
import {
  buildHeader,
  encodeLatin1,
  joinBytes,
} from '../../../../../dev/fixtures/formats/buildBytes';
import { buildDst } from '../../../../../dev/fixtures/formats/buildFiles';
import { SAMPLE_BLOCKS, SAMPLE_FILES } from '../../../../../dev/fixtures/formats/sampleFiles';
import { readDesign } from '../readDesign';

const buildFile = (headerLength, records) => joinBytes(new Uint8Array(headerLength), records);

describe('U01', () => {
  const STITCHES = '800001 820001 840001';

  test('equal needles share an assumed color', () => {
    const records = `890000 ${STITCHES} 8A0000 ${STITCHES} 890000 ${STITCHES} 980000`;
    const [first, second, third] = readHexes(buildFile(0x100, records), 'u01');
    expect([second === first, third === first]).toEqual([false, true]);
  });

  test('a stop starts a block with the same color', () => {
    const hexes = readHexes(buildFile(0x100, `${STITCHES} 880000 ${STITCHES} F80000`), 'u01');
    expect(hexes).toEqual([hexes[0], hexes[0]]);
  });

  test.each([
    ['an unmarked control byte', `${STITCHES} 000001 F80000`],
    ['mostly commands', `${STITCHES} 870000 870000 F80000`],
    ['no end record', STITCHES],
    ['much data after the end record', `${STITCHES} F80000 ${'5A01'.repeat(300)}`],
  ])('a file with %s is refused', (_, records) => {
    expect(getOutcome(buildFile(0x100, records), 'a.u01')).toBe('unsupported');
  });

  test('any extension from u00 to u99 selects the format', () => {
    expect(readDesign(SAMPLE_FILES.u01, 'rose.U37').formatId).toBe('u01');
  });
});

test('the padding after the DSZ end record is not a stitch', () => {
  expect(readPattern(buildDst('000180 000180 000090 1A0000'), 'dsz').stitchCount).toBe(2);
});

test('a DAT file that is not Barudan is read as Sunstar', () => {
  const bytes = buildFile(0x100, '0A1404 000007 1E0084 009487 9E0007 001407 0000F8');
  expect(listBlockPoints(readPattern(bytes, 'dat'))).toEqual(SAMPLE_BLOCKS);
});

test('KSM does not sew the pieces between its jump brackets', () => {
  const bytes = buildFile(0x200, '000099 000A97 000A80 000A98 000093 000088');
  expect(readCommands(bytes, 'ksm')).toEqual([
    [0, 0],
    ['jump', 10, 0],
    ['jump', 20, 0],
    [30, 0],
    'trim',
  ]);
});

test('a BRO long move is a jump before 00 00, and otherwise a stitch', () => {
  const bytes = joinBytes(
    buildHeader(0x100, { 0: '55' }),
    '800103C8000000 0000 800103C8000000 8002',
  );
  expect(readCommands(bytes, 'bro')).toEqual([
    ['jump', 200, 0],
    [200, 0],
    [400, 0],
  ]);
});

test('a CSD file without the signature is decoded from its first byte', () => {
  const bytes = joinBytes(`
    21 CC DF F5 51 B3 32 CD 70 14 C4 8C 51 CF 32 83 09 0E DE F7 F1 53 FE 69 70 AB F1 FB D6 C3
    FB B2 3A 4D 30 F5 67 6B 94 B4 04 F5 6A 24 CD 17 39 64 63 E1 E2 71 56 5D D9 F1 BE 4A D8 E1
    ED E2 DB 83 33 33 83 95 ED F0 D6 CD 3D AC B7 5D C2 A0 71 CD FD 37 53 01 EE BF B2 B5 45 AD
    6E FC A0 B1 C2 95 4C 59 B4`);
  expect(listBlockPoints(readPattern(bytes, 'csd'))).toEqual(SAMPLE_BLOCKS);
});

test('a PCS palette of zeros holds no colors', () => {
  const bytes = SAMPLE_FILES.pcs.slice().fill(0, 4, 12);
  expect(readPattern(bytes, 'pcs').threads).toMatchObject([
    { isAssumed: true },
    { isAssumed: true },
  ]);
});

describe('ZHS', () => {
  const buildZhs = (records) =>
    joinBytes(buildHeader(0x18, { 0: encodeLatin1('HSING'), 0x0f: '18', 0x13: '17' }), records);

  test('large displacements are plain signed bytes', () => {
    const { bounds } = readPattern(buildZhs(`020000 ${'024402'.repeat(10)} 800000`), 'zhs');
    expect(getSizeMm(bounds).widthMm).toBe(70);
  });

  test('an unknown control carries its displacement into the next stitch', () => {
    expect(readCommands(buildZhs('410100 020100 800000'), 'zhs')).toEqual([[2, 0]]);
  });
});
