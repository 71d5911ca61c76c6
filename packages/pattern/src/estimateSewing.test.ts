import { createPatternFromCommands } from './createPatternFromCommands';
import { estimateSewing, formatDuration, formatThreadLength } from './estimateSewing';
import { createThread } from './thread';

const thread = createThread('#000000');

describe('estimateSewing', () => {
  const zigzag = Array.from({ length: 1000 }, (_, index) => [(index % 2) * 35, 0] as const);

  test('gives 5 m of top thread and 3 m of bobbin thread for 1,000 stitches of 3.5 mm', () => {
    expect(estimateSewing(createPatternFromCommands(zigzag, [thread]))).toMatchObject({
      topThreadMeters: expect.closeTo(5, 2),
      bobbinThreadMeters: expect.closeTo(3, 2),
    });
  });

  test('sews 600 stitches a minute', () => {
    const pattern = createPatternFromCommands(zigzag.slice(0, 900), [thread]);
    expect(estimateSewing(pattern).durationMinutes).toBe(1.5);
  });

  test('adds 7 s for a trim and 60 s for a color change', () => {
    const pattern = createPatternFromCommands(
      [[0, 0], 'trim', 'colorChange', [0, 0]],
      [thread, thread],
    );
    expect(estimateSewing(pattern).durationMinutes * 60).toBeCloseTo(67.2);
  });

  test('adds 10 mm of thread for a trim and none for a jump', () => {
    const pattern = createPatternFromCommands(
      [[0, 0], [30, 40], 'trim', ['jump', 900, 0], [950, 0]],
      [thread],
    );
    expect(estimateSewing(pattern).topThreadMeters * 1000).toBeCloseTo(19.5);
  });
});

test.each([
  [0.1, '≈ 1 min'],
  [22.9, '≈ 23 min'],
  [59.6, '≈ 1 h'],
  [65, '≈ 1 h 5 min'],
])('formatDuration(%d) is %s', (durationMinutes, expected) => {
  expect(formatDuration(durationMinutes)).toBe(expected);
});

test.each([
  [31.2, 'mm', '≈ 31 m'],
  [31.2, 'in', '≈ 34 yd'],
  [0.02, 'mm', '≈ 1 m'],
  [5000, 'mm', '≈ 5,000 m'],
] as const)('formatThreadLength(%d, %s) is %s', (lengthMeters, units, expected) => {
  expect(formatThreadLength(lengthMeters, units)).toBe(expected);
});
