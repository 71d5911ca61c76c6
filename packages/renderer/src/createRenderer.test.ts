import { Skia } from '@shopify/react-native-skia';
import { convertHexToRgb, createPatternFromCommands, createThread } from '@tambour/pattern';

import {
  createStitchSource,
  createTestRenderer,
  createTwoBlockPattern,
  decodeImage,
  getDominantColor,
  readPixel,
} from '../../../dev/fixtures/rendererFixtures';
import { createRenderer } from './createRenderer';
import { FABRIC_PRESETS } from './fabrics';

const source = createStitchSource(createTwoBlockPattern());

async function renderImage(request = {}) {
  const defaults = { source, fabricHex: null, sizePx: 32, priority: 'interactive' };
  return decodeImage(await createTestRenderer().renderPng({ ...defaults, ...request }));
}

/** A square picture whose left half is red and whose right half is blue. */
function createPictureSource(overrides = {}) {
  const surface = Skia.Surface.Make(16, 16);
  surface.getCanvas().clear(Skia.Color('blue'));
  const paint = Skia.Paint();
  paint.setColor(Skia.Color('red'));
  surface.getCanvas().drawRect({ x: 0, y: 0, width: 8, height: 16 }, paint);
  const imageBytes = surface.makeImageSnapshot().encodeToBytes();
  return {
    kind: 'picture',
    imageBytes,
    widthMm: 40,
    heightMm: 20,
    rotationDegrees: 0,
    ...overrides,
  };
}

describe('renderPng', () => {
  test('draws each block in its thread color', async () => {
    const image = await renderImage();
    expect([getDominantColor(image, 9, 16), getDominantColor(image, 23, 16)]).toEqual([
      'red',
      'blue',
    ]);
  });

  test('draws no thread along a jump', async () => {
    expect(getDominantColor(await renderImage(), 16, 16)).toBe('transparent');
  });

  test('takes its colors from threadHexes, not from the pattern', async () => {
    const image = await renderImage({ source: { ...source, threadHexes: ['#00FF00', '#0000FF'] } });
    expect(getDominantColor(image, 9, 16)).toBe('green');
  });

  test('fills the background with the fabric', async () => {
    expect(getDominantColor(await renderImage({ fabricHex: '#20A020' }), 1, 1)).toBe('green');
  });

  test('clamps sizePx to the surface', async () => {
    const image = await renderImage({ sizePx: 2048 });
    expect([image.width(), image.height()]).toEqual([64, 64]);
  });

  test('renders a design of a single stitch as an empty image', async () => {
    const pattern = createPatternFromCommands([[5, 5]], [createThread('#FF0000')]);
    expect(readPixel(await renderImage({ source: createStitchSource(pattern) }), 16, 16)[3]).toBe(
      0,
    );
  });

  test("crops a picture to the design's size", async () => {
    const image = await renderImage({ source: createPictureSource() });
    expect([16, 5].map((y) => getDominantColor(image, 8, y))).toEqual(['red', 'transparent']);
  });

  test('rotates a picture clockwise', async () => {
    const image = await renderImage({ source: createPictureSource({ rotationDegrees: 90 }) });
    expect([8, 24].map((y) => getDominantColor(image, 16, y))).toEqual(['red', 'blue']);
  });

  test('draws only the fabric when there is no picture', async () => {
    const image = await renderImage({
      source: createPictureSource({ imageBytes: null }),
      fabricHex: '#20A020',
    });
    expect(getDominantColor(image, 16, 16)).toBe('green');
  });

  test('rejects a picture that cannot be decoded', async () => {
    const imageBytes = Uint8Array.of(1, 2, 3);
    await expect(renderImage({ source: createPictureSource({ imageBytes }) })).rejects.toThrow(
      'imageBytes is not a decodable image.',
    );
  });
});

describe('renderBoundsJpeg', () => {
  async function renderBounds(boundsSource = source) {
    const result = await createTestRenderer().renderBoundsJpeg({ source: boundsSource });
    return { ...result, image: decodeImage(result.jpegBytes) };
  }

  test('encodes a JPEG', async () => {
    const { jpegBytes } = await renderBounds();
    expect([...jpegBytes.subarray(0, 2)]).toEqual([0xff, 0xd8]);
  });

  test('has a white background', async () => {
    const { image } = await renderBounds();
    expect(Math.min(...readPixel(image, 0, 0))).toBeGreaterThan(250);
  });

  test('reports the physical size that its pixels cover', async () => {
    const { image, widthMm, heightMm } = await renderBounds();
    expect([image.width(), widthMm]).toEqual([64, expect.closeTo(17)]);
    expect(image.height() / heightMm).toBeCloseTo(image.width() / widthMm);
  });

  test('centers the stitch bounds', async () => {
    const { image, widthMm } = await renderBounds();
    const getColorAt = (xMm) => {
      const [x, y] = [32 + (xMm * 64) / widthMm, image.height() / 2];
      const isPaper = Math.min(...readPixel(image, x, y)) > 128;
      return isPaper ? 'paper' : getDominantColor(image, x, y);
    };
    expect([-6.8, -5.5, 5.5, 6.8].map(getColorAt)).toEqual(['paper', 'red', 'blue', 'paper']);
  });

  test('outlines white thread with a shadow, so that it shows on white paper', async () => {
    const { image } = await renderBounds({ ...source, threadHexes: ['#FFFFFF', '#FFFFFF'] });
    expect(readPixel(image, 17, 25)[0]).toBeLessThan(235);
  });
});

test.each(FABRIC_PRESETS)(
  'the $name swatch keeps the mean color of its hex value',
  async ({ hex }) => {
    const image = decodeImage(
      await createTestRenderer().renderFabricPng({ fabricHex: hex, sizePx: 64 }),
    );
    const pixels = Array.from({ length: 64 }, (_, x) => readPixel(image, x, (x * 7) % 64));
    convertHexToRgb(hex).forEach((expected, channel) => {
      const mean = pixels.reduce((sum, pixel) => sum + pixel[channel], 0) / pixels.length;
      expect(Math.abs(mean - expected)).toBeLessThan(9);
    });
  },
);

test('creates one surface, on first use', async () => {
  const createSurface = jest.fn(() => Skia.Surface.Make(16, 16));
  const renderer = createRenderer(createSurface);
  expect(createSurface).not.toHaveBeenCalled();

  await renderer.renderFabricPng({ fabricHex: '#FFFFFF', sizePx: 8 });
  await renderer.renderBoundsJpeg({ source });
  expect(createSurface).toHaveBeenCalledTimes(1);
});
