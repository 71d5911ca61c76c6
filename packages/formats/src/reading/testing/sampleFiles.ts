import type { FormatId } from '../../registry';
import { buildHeader, encodeLatin1, joinBytes } from './buildBytes';
import { buildEmb } from './buildEmb';
import {
  buildDst,
  buildHusContainer,
  buildJef,
  buildLiteralStream,
  buildPec,
  buildPecBlock,
  buildPes,
  buildShv,
  buildVp3,
  buildVp4Chunk,
  buildXxx,
} from './buildFiles';

/** The needle points of the sample files, by color block. A jump leads to the first. */
// prettier-ignore
export const SAMPLE_BLOCKS = [[[10, -20], [40, -20], [40, 0]], [[10, 0], [10, -20]]];

export const DST_RECORDS = '55A083 000003 000503 A05003 0000C3 000A03 50A003 0000F3';
export const PEC_RECORDS = '900A9FEC 0000 1E00 0014 FEB002 6200 006C FF';
export const JEF_RECORDS = '80020A14 0000 1E00 00EC 80010000 E200 0014 8010';
const EXP_RECORDS = '80040A14 0000 1E00 00EC 80010000 E200 0014';
const BARUDAN_RECORDS = '890000 81140A 800000 80001E C01400 8A0000 A0001E 801400 F80000';
const DSZ_RECORDS = '140A81 000080 001E80 1400A0 000087 001EC0 140080 000090';
const SST_RECORDS = '0A1412 000000 1E0000 001400 000001 1E0040 001410 000004';
export const HUS_STREAMS = [
  '81 80 80 80 84 80 80 90',
  '0A 00 1E 00 00 E2 00 00',
  '14 00 00 EC 00 00 14 00',
].map(buildLiteralStream);

/** Adds a header of `headerLength` bytes, which starts with `signature` and is zero otherwise. */
function addHeader(headerLength: number, records: string, signature = ''): Uint8Array {
  return joinBytes(buildHeader(headerLength, { 0: encodeLatin1(signature) }), records);
}

function buildVp4Block(start: string, rgb: string, records: string): Uint8Array {
  const thread = buildVp4Chunk('thrd', `0000 0000 0300 526564 05 28 ${rgb} 0000`);
  return joinBytes(start, thread, '06 00 00 00', records);
}

/** One small file per format. Where the format stores RGB, the blocks are red and blue. */
// prettier-ignore
export const SAMPLE_FILES: Record<FormatId, Uint8Array> = {
  dst: buildDst(DST_RECORDS),
  tap: addHeader(6, DST_RECORDS),
  t01: addHeader(12, DST_RECORDS, '\x01\0\x03'),
  exy: addHeader(0x100, DST_RECORDS),
  tbf: joinBytes(
    buildHeader(0x600, {
      0x80: encodeLatin1('LA:Rose'),
      0x107: encodeLatin1('DO:\x02\x02\x01'),
      0x20b: '44413A 450000FF20 45FF000020',
    }),
    '000081 0A1490 000080 1E0080 00EC80 000081 E20080 001480 00008F',
  ),
  exp: joinBytes(EXP_RECORDS),
  stx: joinBytes(buildHeader(0x18, { 0: encodeLatin1('STX1.00'), 0x14: '18' }), EXP_RECORDS),
  emd: addHeader(0x30, '807D 80800A14 0000 1E00 00EC 802A E200 0014 8090 8080F6EC 0000', 'JEMD0'),
  pes: buildPes('0001', '', buildPecBlock(PEC_RECORDS)),
  pec: buildPec(PEC_RECORDS),
  phb: joinBytes(
    buildHeader(0xb0, {
      0: encodeLatin1('#PHB0003'), 0x54: '2E', 0x71: '0200 05 02', 0x80: '06', 0x88: '06', 0x9c: '02',
    }),
    PEC_RECORDS,
  ),
  phc: joinBytes(
    buildHeader(0x90, {
      0: encodeLatin1('#PHC0001'), 0x30: '32', 0x4d: '0200 05 02', 0x60: '02', 0x64: '02', 0x74: '02',
    }),
    PEC_RECORDS,
  ),
  jef: buildJef(JEF_RECORDS),
  'jef+': buildJef(`${JEF_RECORDS} 1E00 1E00`, [1, 2], buildHeader(22, { 8: encodeLatin1('JANOME') })),
  jpx: joinBytes(buildHeader(0x48, { 0: '48', 0x20: '02' }), JEF_RECORDS),
  sew: addHeader(0x1d78, JEF_RECORDS, '\x02\0\x01\0\x02'),
  hus: buildHusContainer('5DFCC800', '0000 0100', 8, HUS_STREAMS),
  vip: buildHusContainer('5DFC9001', '3E000000 D153B7D8 E0496AAC', 8, HUS_STREAMS),
  shv: buildShv(
    '00000007 00 000000000000000000  00000002 01 000000000000000000',
    '8001000AFFEC 8002 0000 1E00 0014 E200 00EC',
  ),
  vp3: buildVp3({
    centerX: 1000,
    blocks: [
      { start: [0, 2000], rgb: 'FF0000', records: '0000 1E00 0014' },
      { start: [3000, 0], rgb: '0000FF', records: 'E200 00EC' },
    ],
  }),
  vp4: joinBytes(
    addHeader(29, '', '%Vp4%'),
    buildVp4Chunk('info', '00 00'),
    '01', buildVp4Chunk('hoop', '00'), '00',
    buildVp4Chunk('sbds', '0100', buildVp4Chunk('sbdn',
      new Uint8Array(17), buildVp4Chunk('nttn'), '01', buildVp4Chunk('trns', buildVp4Chunk('sbdn')),
      '02000000',
      buildVp4Block('0A00 ECFF', 'FF0000', '0000 1E00 0014'),
      buildVp4Block('2800 0000', '0000FF', 'E200 00EC 8003'),
    )),
  ),
  xxx: buildXxx('7F010A14 0000 1E00 00EC 7F080000 E200 0014 7F7F0214 0000 00FF0000 000000FF'),
  csd: joinBytes(`
    7C 4B C3 74 E4 C8 53 A4 79 B9 00 1C FC 4E DD 12 86 3E 38 83 C2 6D 4A 61 76 D9 FF 1B BE FF
    23 A7 E7 D1 14 AB 6F 83 68 1E A6 08 42 70 C5 9D BD 53 BF A6 C2 80 ED 75 79 29 2A 93 89 83
    D6 4B C9 5A 88 7D DE 9B 5B 54 23 21 2C AF CE 06 71 24 DD 08 2D 11 84 E4 69 3A F8 37 C3 DC
    D7 F7 01 24 1C 12 01 CB 38`),
  pcs: joinBytes(`32 02 0200 0000FF00 FF000000 0700
    01000000 00000000 03  00060000 000C0000 00  00180000 000C0000 00  00180000 00000000 00
    00000000 00000000 03  00060000 00000000 00  00060000 000C0000 00`, new Uint8Array(14)),
  pcm: joinBytes(`32 02 0002 0001 0000 0007
    00000001 00000000 03  00000600 00000C00 00  00001800 00000C00 00  00001800 00000000 00
    00000000 00000000 03  00000600 00000000 00  00000600 00000C00 00`),
  ksm: addHeader(0x200, '00008B 140A89 000099 001E80 1400A0 00008C 001EC0 000099 140080 000088'),
  max: joinBytes(
    buildHeader(0xd9, { 0: encodeLatin1('VCSM'), 0xd5: '05' }),
    '0A000077 ECFFFF77  28000077 ECFFFF77  28000077 00000077  0A000077 00000077  0A000077 ECFFFF77',
  ),
  spx: addHeader(0x11e, `0000 0010 000A 04 0000  0000 0000 001E 00 0000  0000 FFF0 0000 FC 0000
    0000 0000 FFE2 00 0000  0000 0014 0000 00 0000`, '%spx%'),
  u01: addHeader(0x100, BARUDAN_RECORDS, '0'.repeat(128)),
  dsb: buildDst(BARUDAN_RECORDS),
  dat: joinBytes(BARUDAN_RECORDS),
  dsz: buildDst(DSZ_RECORDS),
  fxy: addHeader(0x100, DSZ_RECORDS),
  gt: buildDst(DSZ_RECORDS),
  zxy: joinBytes(
    'F0000101 F00006020001FF0000 F000060200020000FF',
    '020A14 000000 001E00 040014 200002 081E00 000014 20FF00',
  ),
  '10o': joinBytes('8A0000 90140A 800000 80001E C01400 850505 A0001E 801400 870000'),
  '100': joinBytes('83000A14 81000000 81001E00 A1000094 84000000 C1009E00 81000014 9F000000'),
  inb: addHeader(0x2000, SST_RECORDS),
  sst: addHeader(0xa0, SST_RECORDS),
  bro: addHeader(0x100, '8001000A001400 0000 1E00 00EC 8001E100000000 E200 0014 8002E07E', 'U'),
  mit: joinBytes('650A 2060 2F60 20EA 4000 AF60 206A 0000'),
  new: joinBytes('0800 0A1401 000000 1E0000 001420 000007 1E0040 001400 000011'),
  stc: addHeader(40, '0A1400 000001 1E0001 00EC01 000004 E20001 001401 000019', 'Rose'),
  zhs: joinBytes(
    buildHeader(0x17, { 0: encodeLatin1('HSING'), 0x0f: '32', 0x13: '17' }),
    '02 FF0000 0000FF 1200', encodeLatin1('&$Sulky&#Red&#12&%'),
    '01001E 020000 02140A 101234 02A844 040000 0240A2 020014 800000',
  ),
  emb: buildEmb(),
  art: buildEmb(),
};
