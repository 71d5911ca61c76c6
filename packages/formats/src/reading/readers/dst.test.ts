import {
  getOutcome,
  listBlockPoints,
  readCommands,
  readPattern,
} from '../../../../../dev/drivers/readerDriver';
import { encodeLatin1, joinBytes } from '../../../../../dev/fixtures/formats/buildBytes';
import { buildDst } from '../../../../../dev/fixtures/formats/buildFiles';
import { DST_RECORDS, SAMPLE_BLOCKS } from '../../../../../dev/fixtures/formats/sampleFiles';

describe('records', () => {
  test('the weights of all set bits add up', () => {
    expect(readCommands(buildDst('0A0583 A51003 A5A527 0000F3'), 'dst')).toEqual([
      ['jump', 20, 0],
      [30, 17],
      [151, -104],
    ]);
  });

  test('three jumps that sum to zero are a trim without displacement', () => {
    const commands = readCommands(buildDst('010003 428183 424283 428183 010003 0000F3'), 'dst');
    expect(commands).toEqual([
      [1, 0],
      'trim',
      ['jump', 3, -2],
      ['jump', -1, 2],
      ['jump', 1, 0],
      [2, 0],
    ]);
  });

  test.each([
    ['two jumps', '010003 010083 010083 010003'],
    ['jumps before the first stitch of a block', '010003 0000C3 010083 010083 010083 010003'],
    ['sequin drops', '010003 000043 010083 010083 010083 000043 010003'],
  ])('%s imply no trim', (_, records) => {
    expect(readPattern(buildDst(`${records} 0000F3`), 'dst').trimCount).toBe(0);
  });

  test('only the jumps in sequin mode count as sequins', () => {
    const bytes = buildDst('010003 000043 010083 010083 000043 010083 010003 0000F3');
    expect(readPattern(bytes, 'dst')).toMatchObject({ sequinCount: 2, jumpCount: 3 });
  });

  test('the displacement of a color change is a jump', () => {
    expect(readCommands(buildDst('010003 0100C3 010003 0000F3'), 'dst')).toEqual([
      [1, 0],
      'colorChange',
      ['jump', 2, 0],
      [3, 0],
    ]);
  });

  test('leading, repeated and trailing color changes open no block', () => {
    const bytes = buildDst('0000C3 010003 0000C3 0000C3 010003 0000C3 010083 0000F3');
    expect(readCommands(bytes, 'dst')).toEqual([[1, 0], 'colorChange', [2, 0]]);
  });
});

describe('end of the data', () => {
  test.each([
    ['a missing end record', 'damaged', '010003 010003', 'LA:a\rST:      3\r\x1A'],
    ['a partial record', 'damaged', '010003 010003 01', 'LA:a\rST:      2\r\x1A'],
    ['all declared records', 'design', '010003 010003', 'LA:a\rST:      2\r\x1A'],
    ['only an end record', 'empty', '0000F3', 'LA:a\r\x1A'],
    ['no record', 'unsupported', '', 'LA:a\r\x1A'],
  ])('%s gives %s', (_, expectedOutcome, records, headerText) => {
    expect(getOutcome(buildDst(records, headerText), 'a.dst')).toBe(expectedOutcome);
  });
});

describe('header', () => {
  test.each([
    ['absent', new Uint8Array()],
    ['blank', new Uint8Array(512).fill(0x20)],
    ['short', encodeLatin1('LA:Rose\rPD:******\r\x1A')],
    ['short and unterminated', encodeLatin1('LA:Rose\rPD:******\r')],
    ['lengthened by CRLF', encodeLatin1('LA:Rose\r\nPD:******\r\n\x1A'.padEnd(526))],
    ['padded with zeros', encodeLatin1('LA:Rose\rPD:******\r\x1A'.padEnd(512, '\0'))],
  ])('the records are found when the header is %s', (_, header) => {
    const pattern = readPattern(joinBytes(header, DST_RECORDS), 'dst');
    expect(listBlockPoints(pattern)).toEqual(SAMPLE_BLOCKS);
  });

  test('a 1A byte in the records does not end an unterminated header', () => {
    const header = encodeLatin1('LA:Rose\rPD:******\r');
    const bytes = joinBytes(header, '010003 010003 1A0003 010003 0000F3');
    expect(readPattern(bytes, 'dst').stitchCount).toBe(4);
  });

  test('a label in a Windows code page does not prevent reading', () => {
    const bytes = buildDst(DST_RECORDS, 'LA:\xE4\xE8\xE7\xE0\xE9\xED\r\x1A');
    expect(readPattern(bytes, 'dst')).toMatchObject({
      stitchCount: 5,
      metadata: { name: 'äèçàéí' },
    });
  });

  test('extended lines give the author and the copyright', () => {
    const bytes = buildDst(DST_RECORDS, 'LA:  \rPD:******\rAU:Ana\rCP:2020 Ana\r\x1A');
    expect(readPattern(bytes, 'dst').metadata).toEqual({ author: 'Ana', copyright: '2020 Ana' });
  });

  test('extended lines give the threads', () => {
    const bytes = buildDst(DST_RECORDS, 'LA:a\rPD:*\rTC:#ff0000,Red,800\rTC:0000FF,None\r\x1A');
    expect(readPattern(bytes, 'dst').threads).toMatchObject([
      { hex: '#FF0000', name: 'Red', code: '800', isAssumed: false },
      { hex: '#0000FF', name: null, code: null, isAssumed: false },
    ]);
  });
});
