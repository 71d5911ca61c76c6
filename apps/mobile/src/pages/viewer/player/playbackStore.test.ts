import { createPatternFromCommands, createThread } from '@tambour/pattern';

import { createPlayback } from './playbackStore';

function createRow(stitchCount) {
  return Array.from({ length: stitchCount }, (_, index) => [index, 0]);
}

/** Blocks of 10, 20 and 5 stitches, starting at stitch 1, 11 and 31. */
const PATTERN = createPatternFromCommands(
  [
    ['jump', 0, 0],
    ...createRow(10),
    'trim',
    'colorChange',
    ...createRow(20),
    'colorChange',
    ...createRow(5),
  ],
  ['#FF0000', '#00FF00', '#0000FF'].map((hex) => createThread(hex)),
);

function createPlaybackAt(stitchNumber) {
  const playback = createPlayback(PATTERN);
  playback.getState().seekToStitch(stitchNumber);
  return playback.getState;
}

test('the playhead counts commands while the stitch number counts needle points', () => {
  expect(createPlaybackAt(11)()).toMatchObject({
    stitchNumber: 11,
    blockIndex: 1,
    playheadIndex: 14,
  });
});

test.each([
  [-3, 1],
  [99, 35],
])('a seek to stitch %d is clamped to %d', (requested, expected) => {
  expect(createPlaybackAt(requested)().stitchNumber).toBe(expected);
});

test('a seek pauses', () => {
  const getState = createPlaybackAt(1);
  getState().play();
  getState().seekToStitch(5);
  expect(getState().isPlaying).toBe(false);
});

test('ticks shorter than one stitch add up', () => {
  const getState = createPlaybackAt(1);
  for (let tick = 0; tick < 40; tick++) getState().advancePlayhead(25);
  expect(getState().stitchNumber).toBe(11);
});

test('the speed multiplies the stitch rate', () => {
  const getState = createPlaybackAt(1);
  getState().selectNextSpeed();
  getState().advancePlayhead(500);
  expect(getState()).toMatchObject({ speed: 4, stitchNumber: 21 });
});

test('a long design starts at a higher speed', () => {
  const pattern = createPatternFromCommands(createRow(10_000), [createThread('#000000')]);
  expect(createPlayback(pattern).getState().speed).toBe(16);
});

test('playback pauses at the last stitch', () => {
  const getState = createPlaybackAt(30);
  getState().play();
  getState().advancePlayhead(5000);
  expect(getState()).toMatchObject({ stitchNumber: 35, isPlaying: false });
});

test('playing at the end starts again', () => {
  const getState = createPlaybackAt(35);
  getState().play();
  expect(getState()).toMatchObject({ stitchNumber: 1, isPlaying: true });
});

test.each([
  ['seekToNextBlock', 5, 11],
  ['seekToNextBlock', 32, 35],
  ['seekToPreviousBlock', 20, 11],
  ['seekToPreviousBlock', 11, 1],
  ['seekToPreviousBlock', 1, 1],
])('%s goes from stitch %d to %d', (action, stitchNumber, expected) => {
  const getState = createPlaybackAt(stitchNumber);
  getState()[action]();
  expect(getState().stitchNumber).toBe(expected);
});
