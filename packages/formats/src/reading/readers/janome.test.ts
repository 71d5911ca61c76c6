import { getOutcome, readHexes, readPattern } from '../../../../../dev/drivers/readerDriver';
import { buildJef } from '../../../../../dev/fixtures/formats/buildFiles';
import { JEF_RECORDS, SAMPLE_FILES } from '../../../../../dev/fixtures/formats/sampleFiles';

test.each([
  ['one zero-length jump', '80020000', 1],
  ['three jumps', '80020100 80040100 80020100', 1],
  ['two jumps', '80020100 80020100', 0],
])('the trim count after %s', (_, jumps, expectedTrimCount) => {
  expect(readPattern(buildJef(`0100 ${jumps} 0100 8010`), 'jef').trimCount).toBe(expectedTrimCount);
});

test.each([
  ['index 0 repeats the previous thread', [2, 0], ['#FFFFFF', '#FFFFFF']],
  ['a negative index counts as its absolute value', [-1, -2], ['#000000', '#FFFFFF']],
])('%s', (_, colorIndexes, expectedHexes) => {
  expect(readHexes(buildJef(JEF_RECORDS, colorIndexes), 'jef')).toEqual(expectedHexes);
});

test('index 0 on the first block is an assumed color', () => {
  const { threads } = readPattern(buildJef(JEF_RECORDS, [0, 2]), 'jef');
  expect(threads.map((thread) => thread.isAssumed)).toEqual([true, false]);
});

test('a first block of jumps consumes its index', () => {
  expect(readHexes(buildJef('80020101 80010000 0100 8010', [1, 2]), 'jef')).toEqual(['#FFFFFF']);
});

test('an unknown escape refutes the format', () => {
  expect(getOutcome(buildJef('0100 0100 80330000 8010'), 'a.jef')).toBe('unsupported');
});

test('SEW needs no end record', () => {
  expect(getOutcome(SAMPLE_FILES.sew.subarray(0, -2), 'a.sew')).toBe('design');
});
