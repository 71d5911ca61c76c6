import { createViewportRegion } from './viewportRegion';

const DESIGN_SIZE = { widthMm: 95, heightMm: 45 };

function createRegion(camera, size = { widthPt: 400, heightPt: 600 }) {
  return createViewportRegion({ camera, ...size, pixelRatio: 3 }, DESIGN_SIZE, 2048);
}

test('covers only the padded design when all of it is visible', () => {
  expect(createRegion({ x: 200, y: 300, scale: 2 })).toEqual({
    leftMm: -50,
    topMm: -25,
    widthPx: 600,
    heightPx: 300,
    pixelsPerMm: 6,
  });
});

test('covers only the screen when the design overflows it', () => {
  expect(createRegion({ x: 200, y: 300, scale: 100 })).toEqual({
    leftMm: -2,
    topMm: -3,
    widthPx: 1200,
    heightPx: 1800,
    pixelsPerMm: 300,
  });
});

test('lowers the resolution of a screen that is larger than the surface', () => {
  const region = createRegion({ x: 400, y: 512, scale: 100 }, { widthPt: 800, heightPt: 1024 });
  expect(region).toMatchObject({ widthPx: 1600, heightPx: 2048 });
});

test('is null when the design is off screen', () => {
  expect(createRegion({ x: -500, y: 300, scale: 2 })).toBeNull();
});
