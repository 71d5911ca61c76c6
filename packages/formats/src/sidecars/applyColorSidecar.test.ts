import { createThread } from '@tambour/pattern';

import { assignAssumedColors } from '../palettes/assumedColors';
import { applyColorSidecar } from './applyColorSidecar';

const RED = createThread('#FF0000');
const BLUE = createThread('#0000FF');
const ASSUMED_THREADS = assignAssumedColors(['first', 'second']);

test('each block takes its entry, and surplus entries are ignored', () => {
  expect(applyColorSidecar(ASSUMED_THREADS, [RED, BLUE, RED])).toEqual([RED, BLUE]);
});

test('blocks beyond a short list stay assumed', () => {
  expect(applyColorSidecar(ASSUMED_THREADS, [RED])).toMatchObject([RED, { isAssumed: true }]);
});

test("an entry replaces the file's different color", () => {
  expect(applyColorSidecar([RED], [BLUE])).toEqual([BLUE]);
});

test("an entry of the same color keeps the file's thread name", () => {
  const namedThread = createThread('#FF0000', { name: 'Poppy' });
  expect(applyColorSidecar([namedThread], [RED])).toEqual([namedThread]);
});

test('a machine function is never replaced', () => {
  const cuttingLine = createThread('#DCDCDC', { machineFunction: 'cuttingLine' });
  expect(applyColorSidecar([cuttingLine], [RED])).toEqual([cuttingLine]);
});
