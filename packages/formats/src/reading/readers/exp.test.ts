import { getOutcome, readCommands, readPattern } from '../../../../../dev/drivers/readerDriver';
import { joinBytes } from '../../../../../dev/fixtures/formats/buildBytes';

const THREE_JUMPS = '80040100'.repeat(3);

test('80 02 is a jump, and the operands of a trim are no displacement', () => {
  expect(readCommands(joinBytes('0100 80800700 80020A00 0000'), 'exp')).toEqual([
    [1, 0],
    'trim',
    ['jump', 11, 0],
    [11, 0],
  ]);
});

test('a run of jumps is a trim in a file without explicit trims', () => {
  expect(readPattern(joinBytes(`0100 ${THREE_JUMPS} 0100`), 'exp').trimCount).toBe(1);
});

test('a run of jumps is no trim in a file with an explicit trim', () => {
  const commands = readCommands(joinBytes(`0100 ${THREE_JUMPS} 0100 80800700`), 'exp');
  expect(commands.indexOf('trim')).toBe(commands.length - 1);
});

test('one unknown escape among 2,000 records is tolerated', () => {
  const bytes = joinBytes('0100 FF00'.repeat(1000), '80030000 0100');
  expect(readPattern(bytes, 'exp').blocks).toHaveLength(2);
});

test.each([
  ['fewer than 8 bytes', '0100 0001 0100'],
  ['an unknown escape in a short file', '0100 0001 80030000 0100'],
  ['a dy of 80', '0100 0180 0100 0100'],
  ['no extent', '0000 0000 0000 0000'],
  ['long stitches without escapes', '7F01 8101 7F01 8101'],
  ['a UTF-16 byte order mark', 'FFFE 2000 0A00 2100'],
  ['a steady drift', '0101'.repeat(60)],
  ['travel beyond 2 m', `0100 0100 ${'80047F00'.repeat(160)}`],
])('data with %s is not EXP', (_, records) => {
  expect(getOutcome(joinBytes(records), 'a.exp')).toBe('unsupported');
});
