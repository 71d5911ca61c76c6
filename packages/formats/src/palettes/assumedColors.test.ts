import { convertHexToRgb, createThread } from '@tambour/pattern';
import fc from 'fast-check';

import { assignAssumedColors } from './assumedColors';

const PALETTE_SIZE = 16;
const paletteHexes = assignAssumedColors([...Array(PALETTE_SIZE).keys()].map(String)).map(
  (thread) => thread.hex,
);

test('the first 16 threads have distinct colors', () => {
  expect(new Set(paletteHexes).size).toBe(PALETTE_SIZE);
});

test('every color is dark enough to show on cream fabric', () => {
  const lumas = paletteHexes
    .map(convertHexToRgb)
    .map(([red, green, blue]) => 0.299 * red + 0.587 * green + 0.114 * blue);
  expect(Math.max(...lumas)).toBeLessThan(160);
});

test('a key that returns gets its earlier color', () => {
  const [first, , third] = assignAssumedColors(['a', 'b', 'a']);
  expect(third).toEqual(first);
});

test('an assumed color equals its neighbor exactly when their keys are equal', () => {
  const keys = fc.nat(40).map(String);
  const fileThreads = fc.constantFrom(...paletteHexes).map((hex) => createThread(hex));
  const entryLists = fc.array(fc.oneof(keys, fileThreads), { maxLength: 120, size: 'max' });
  const property = fc.property(entryLists, (entries) => {
    const threads = assignAssumedColors(entries);
    return threads.every((thread, index) => {
      const previous = threads[index - 1];
      if (!previous || (!thread.isAssumed && !previous.isAssumed)) return true;
      return (thread.hex === previous.hex) === (entries[index] === entries[index - 1]);
    });
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
