import { getSizeMm } from '@tambour/pattern';

import { getOutcome, readCommands, readPattern } from '../../../../../dev/drivers/readerDriver';
import { buildPec, buildPecBlock, buildPes } from '../../../../../dev/fixtures/formats/buildFiles';
import { PEC_RECORDS } from '../../../../../dev/fixtures/formats/sampleFiles';

test('each axis is short or long independently', () => {
  expect(readCommands(buildPec('0A6E 804600 008FBA A104AE3D 0000 FF'), 'pec')).toEqual([
    [10, -18],
    [80, -18],
    [80, -88],
    'trim',
    ['jump', 340, -539],
    [340, -539],
  ]);
});

test('a first record shorter than four bytes is a stitch', () => {
  const pattern = readPattern(
    buildPes('0001', '', buildPecBlock('0A00 000A 7600 0076 FF00')),
    'pes',
  );
  expect(pattern.stitchCount).toBe(4);
  expect(getSizeMm(pattern.bounds)).toEqual({ widthMm: 1, heightMm: 1 });
});

test('a run of trim records gives one trim, and none before the first stitch', () => {
  const bytes = buildPec('A001A001 0000 A001A001 A001A001 0000 FF');
  expect(readPattern(bytes, 'pec').trimCount).toBe(1);
});

test.each([
  ['a Brother file gains a landing point', true, '900A9000 0100', 2],
  ['a Brother file with its own landing point gains none', true, '900A9000 0000 0100', 2],
  ['another file gains no landing point', false, '900A9000 0100', 1],
])('%s', (_, isFromBrother, records, expectedStitchCount) => {
  const bytes = buildPec(`${records} FF`, { isFromBrother });
  expect(readPattern(bytes, 'pec').stitchCount).toBe(expectedStitchCount);
});

test('indexes 62 to 65 are machine functions', () => {
  const { threads } = readPattern(buildPec(PEC_RECORDS, { colorIndexes: [62, 65] }), 'pec');
  expect(threads.map((thread) => thread.machineFunction)).toEqual([
    'appliqueMaterial',
    'cuttingLine',
  ]);
});

test('a repeated index outside the palette is a stop with one assumed color', () => {
  const { threads } = readPattern(buildPec(PEC_RECORDS, { colorIndexes: [99, 99] }), 'pec');
  expect(threads).toEqual([expect.objectContaining({ isAssumed: true }), threads[0]]);
});

test('a block that lists no colors is empty', () => {
  expect(getOutcome(buildPec('0000 FF', { colorIndexes: [] }), 'a.pec')).toBe('empty');
});

test('a partial long record is not decoded', () => {
  expect(readCommands(buildPec('0100 0180'), 'pec')).toEqual([[1, 0]]);
});
