import {
  getOutcome,
  readCommands,
  readHexes,
  readPattern,
} from '../../../../../dev/drivers/readerDriver';
import { buildXxx } from '../../../../../dev/fixtures/formats/buildFiles';

const END_AND_SLOTS = '7F7F0214 0000 00FF0000 0000FF00 000000FF';

test('7D is a long stitch and 7E a long jump', () => {
  expect(readCommands(buildXxx(`7DC8000100 7E38FF0000 ${END_AND_SLOTS}`), 'xxx')).toEqual([
    [200, -1],
    ['jump', 0, -1],
  ]);
});

test("a trim's displacement is a stitch before the trim", () => {
  expect(readCommands(buildXxx(`7F030500 ${END_AND_SLOTS}`), 'xxx')).toEqual([[5, 0], 'trim']);
});

test('a change advances a slot, selects one, or takes the first unused one', () => {
  const bytes = buildXxx(`0100 7F080000 0100 7F090000 0100 7F1A0000 0100 ${END_AND_SLOTS}`);
  expect(readHexes(bytes, 'xxx')).toEqual(['#FF0000', '#00FF00', '#FF0000', '#0000FF']);
});

test('7F 18 with empty slots ends a file without colors', () => {
  const bytes = buildXxx('0100 0100 7F180000 0000 00000000 1A1A1A1A');
  expect(readPattern(bytes, 'xxx').threads).toMatchObject([{ isAssumed: true }]);
});

test('7F 18 before the declared end is a color change', () => {
  const bytes = buildXxx(`0100 7F180000 0100 ${END_AND_SLOTS}`, { 0xfc: '08010000' });
  expect(readHexes(bytes, 'xxx')).toEqual(['#FF0000', '#00FF00']);
});

test('an unusual header without an end record is refused', () => {
  expect(getOutcome(buildXxx('0100 0100 0100', { 0: '01' }), 'a.xxx')).toBe('unsupported');
});
