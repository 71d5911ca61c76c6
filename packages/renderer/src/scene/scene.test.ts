import { Skia } from '@shopify/react-native-skia';
import { createPatternFromCommands, createThread } from '@tambour/pattern';

import {
  createStitchSource,
  createTestRenderer,
  createTwoBlockPattern,
  getDominantColor,
  readPixel,
} from '../../../../dev/fixtures/rendererFixtures';
import { createRenderer } from '../createRenderer';

const TWO_BLOCK_SOURCE = createStitchSource(createTwoBlockPattern());
const FIRST_BLOCK_END_INDEX = 21;
const FIT_VIEWPORT = {
  camera: { x: 32, y: 32, scale: 3 },
  widthPt: 64,
  heightPt: 64,
  pixelRatio: 1,
};
/** Shows the left block and the start of the jump. */
const ZOOMED_VIEWPORT = { ...FIT_VIEWPORT, camera: { x: 56, y: 32, scale: 8 } };

/** One short row per color block, each 0.4 mm below the previous one. */
function createManyBlockSource(blockCount) {
  const rows = Array.from({ length: blockCount }, (_, index) => [
    'colorChange',
    [0, 4 * index],
    [40, 4 * index],
  ]);
  const threads = rows.map(() => createThread('#FF0000'));
  return createStitchSource(createPatternFromCommands(rows.flat().slice(1), threads));
}

function openScene(source = TWO_BLOCK_SOURCE, renderer = createTestRenderer()) {
  const frames = [];
  const scene = renderer.createScene(source, (frame) => frames.push(frame));
  const defaults = {
    threadHexes: source.threadHexes,
    viewport: FIT_VIEWPORT,
    jumpHex: null,
    playheadIndex: null,
  };
  const startUpdate = (options = {}) => scene.update({ ...defaults, ...options });
  return {
    scene,
    frames,
    startUpdate,
    async renderFrame(options = {}) {
      startUpdate(options);
      await jest.runAllTimersAsync();
      return frames.at(-1);
    },
  };
}

function getColorAt({ image, region }, xMm, yMm) {
  const { leftMm, topMm, pixelsPerMm } = region;
  return getDominantColor(image, (xMm - leftMm) * pixelsPerMm, (yMm - topMm) * pixelsPerMm);
}

function getBlockColors(regionImage) {
  return [-4, 4].map((xMm) => getColorAt(regionImage, xMm, 0));
}

/** Records every mesh, image, picture and paint; returns a function that counts the live ones. */
function trackSkiaObjects() {
  const surface = Skia.Surface.Make(1, 1);
  const spies = [
    [Skia, 'MakeVertices'],
    [Skia, 'Paint'],
    [Object.getPrototypeOf(surface), 'makeImageSnapshot'],
    [Object.getPrototypeOf(surface.makeImageSnapshot()), 'makeNonTextureImage'],
    [Object.getPrototypeOf(Skia.PictureRecorder()), 'finishRecordingAsPicture'],
  ].map(([object, methodName]) => jest.spyOn(object, methodName));
  return () =>
    spies.flatMap((spy) => spy.mock.results).filter(({ value }) => !value.ref.isDeleted()).length;
}

/** Makes every step of a job use up its time slice. */
function simulateSlowSteps() {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 50));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('is ready once the overview holds every block', async () => {
  const frame = await openScene().renderFrame();
  expect(frame.status).toBe('ready');
  expect(getBlockColors(frame.overview.cachedImage)).toEqual(['red', 'blue']);
});

test('publishes partial overviews while a slow design builds', async () => {
  simulateSlowSteps();
  const { frames, renderFrame } = openScene(createManyBlockSource(12));
  await renderFrame();
  const partialFrames = frames.filter((frame) => frame.status === 'building' && frame.progress > 0);
  expect(partialFrames.length).toBeGreaterThan(1);
  expect(
    [-2.2, 2.2].map((yMm) => getColorAt(partialFrames[0].overview.cachedImage, 0, yMm)),
  ).toEqual(['red', 'transparent']);
});

test("renders the viewport at the camera's resolution when zoomed in", async () => {
  const { viewport } = await openScene().renderFrame({ viewport: ZOOMED_VIEWPORT });
  expect(viewport.cachedImage.region.pixelsPerMm).toBe(8);
  expect(getColorAt(viewport.cachedImage, -4, 0)).toBe('red');
});

test('shows only the overview when zoomed out again', async () => {
  const { renderFrame } = openScene();
  await renderFrame({ viewport: ZOOMED_VIEWPORT });
  expect((await renderFrame()).viewport).toBeNull();
});

test('a recolor redraws the overview without rebuilding geometry', async () => {
  const { renderFrame } = openScene();
  await renderFrame();
  const makeVertices = jest.spyOn(Skia, 'MakeVertices');
  const frame = await renderFrame({ threadHexes: ['#00FF00', '#0000FF'] });
  expect(getBlockColors(frame.overview.cachedImage)).toEqual(['green', 'blue']);
  expect(makeVertices).not.toHaveBeenCalled();
});

test('equal colors in a new array render nothing', async () => {
  const { renderFrame } = openScene();
  const { overview } = await renderFrame();
  const frame = await renderFrame({ threadHexes: [...TWO_BLOCK_SOURCE.threadHexes] });
  expect(frame.overview.cachedImage).toBe(overview.cachedImage);
});

test('draws a jump as a dashed line from needle point to needle point', async () => {
  const pattern = createPatternFromCommands(
    [
      [0, 0],
      ['jump', 50, 90],
      [100, 0],
    ],
    [createThread('#FF0000')],
  );
  const { jumps } = await openScene(createStitchSource(pattern)).renderFrame({
    jumpHex: '#000000',
  });
  const isOpaque = (x) => readPixel(jumps.image, x, jumps.region.heightPx / 2)[3] > 128;
  const row = Array.from({ length: jumps.region.widthPx }, (_, x) => (isOpaque(x) ? '#' : ' '));
  expect(row.join('').match(/#+/g)).toHaveLength(4);
});

describe('playback', () => {
  test('caches the blocks before the playhead and hides the shadow', async () => {
    const frame = await openScene().renderFrame({ playheadIndex: FIRST_BLOCK_END_INDEX });
    expect(getBlockColors(frame.overview.cachedImage)).toEqual(['red', 'transparent']);
    expect(frame.shadow).toBeNull();
  });

  test('appends stitches within a chunk to the same cached image', async () => {
    const { renderFrame } = openScene();
    const { overview } = await renderFrame({ playheadIndex: 3 });
    const frame = await renderFrame({ playheadIndex: 11 });
    expect(frame.overview.cachedImage).toBe(overview.cachedImage);

    const surface = Skia.Surface.Make(64, 64);
    surface.getCanvas().translate(32, 32);
    surface.getCanvas().scale(5, 5);
    surface.getCanvas().drawPicture(frame.overview.tailPicture);
    const image = surface.makeImageSnapshot();
    expect([27, 38].map((y) => getDominantColor(image, 12, y))).toEqual(['red', 'transparent']);
  });

  test('marks the last needle point', async () => {
    const frame = await openScene().renderFrame({ playheadIndex: 2 });
    expect(frame.needlePosition).toEqual({ x: -2, y: -1.8 });
  });

  test('a backward seek removes the later blocks from both images', async () => {
    const { renderFrame } = openScene();
    await renderFrame({ playheadIndex: 44, viewport: ZOOMED_VIEWPORT });
    const frame = await renderFrame({ playheadIndex: 1, viewport: ZOOMED_VIEWPORT });
    expect(
      [frame.overview, frame.viewport].map(({ cachedImage }) => getColorAt(cachedImage, -4, 0)),
    ).toEqual(['transparent', 'transparent']);
  });

  test('a backward seek redraws only the chunks after the nearest keyframe', async () => {
    const { renderFrame } = openScene(createManyBlockSource(30));
    const viewport = { ...FIT_VIEWPORT, camera: { x: 32, y: 32, scale: 1 } };
    await renderFrame({ playheadIndex: 89, viewport });
    const canvasPrototype = Object.getPrototypeOf(Skia.Surface.Make(1, 1).getCanvas());
    const drawVertices = jest.spyOn(canvasPrototype, 'drawVertices');
    await renderFrame({ playheadIndex: 3 * 25 - 1, viewport });
    expect(drawVertices).toHaveBeenCalledTimes(1);
  });

  test('closing the player shows the whole design again', async () => {
    const { renderFrame } = openScene();
    await renderFrame({ playheadIndex: 1 });
    expect(getBlockColors((await renderFrame()).overview.cachedImage)).toEqual(['red', 'blue']);
  });
});

describe('disposal', () => {
  test('a replaced image lives until the frames that show it are released', async () => {
    const { scene, renderFrame } = openScene();
    const oldFrame = await renderFrame();
    const newFrame = await renderFrame({ threadHexes: ['#00FF00', '#0000FF'] });
    scene.releaseFramesBefore(oldFrame.revision);
    expect(getBlockColors(oldFrame.overview.cachedImage)).toEqual(['red', 'blue']);

    scene.releaseFramesBefore(newFrame.revision);
    expect(oldFrame.overview.cachedImage.image.ref.isDeleted()).toBe(true);
  });

  test('stopping after any number of steps leaves no Skia object and publishes no frame', async () => {
    simulateSlowSteps();
    const countLiveObjects = trackSkiaObjects();
    const renderer = createTestRenderer();
    for (let stepCount = 0; stepCount < 50; stepCount++) {
      const { scene, frames, startUpdate } = openScene(createManyBlockSource(4), renderer);
      for (let step = 0; step < stepCount; step++) {
        startUpdate({
          viewport: { ...FIT_VIEWPORT, camera: { x: 32, y: 32, scale: 5 } },
          jumpHex: '#000000',
          playheadIndex: step > 25 ? 10 : null,
        });
        await jest.advanceTimersToNextTimerAsync();
      }
      const frameCount = frames.length;
      scene.stop();
      scene.releaseFramesBefore(Infinity);
      await jest.runAllTimersAsync();
      expect([stepCount, countLiveObjects(), frames.length]).toEqual([stepCount, 0, frameCount]);
    }
  });
});

test('reports a failure when the surface cannot be created', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const renderer = createRenderer(() => {
    throw new Error('No GPU context.');
  });
  expect((await openScene(TWO_BLOCK_SOURCE, renderer).renderFrame()).status).toBe('failed');
});
