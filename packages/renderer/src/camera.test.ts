import * as cameraModule from './camera';

const { convertScreenToDesign, getFitCamera, panCamera, zoomCamera } = cameraModule;

const DESIGN_SIZE = { widthMm: 100, heightMm: 50 };
const LAYOUT = {
  visibleRect: { x: 0, y: 100, width: 448, height: 600 },
  designSize: DESIGN_SIZE,
  contentSize: DESIGN_SIZE,
};
const ORIGIN = { x: 0, y: 0 };

function listFunctions(worklet) {
  const captured = Object.values(worklet.__closure ?? {}).filter(
    (value) => typeof value === 'function',
  );
  return [worklet, ...captured.flatMap(listFunctions)];
}

test.each(Object.entries(cameraModule))(
  '%s and every function that it calls are worklets',
  (_, exported) => {
    for (const worklet of listFunctions(exported)) {
      expect([worklet.name, worklet.__workletHash]).toEqual([worklet.name, expect.any(Number)]);
      // A helper declared below its caller is captured as undefined.
      expect(Object.values(worklet.__closure ?? {})).not.toContain(undefined);
    }
  },
);

test('fit centers the design in the visible area, inside a margin', () => {
  expect(getFitCamera(LAYOUT)).toEqual({ x: 224, y: 400, scale: 4 });
});

test('fit includes a hoop that is larger than the design', () => {
  expect(getFitCamera({ ...LAYOUT, contentSize: { widthMm: 200, heightMm: 200 } }).scale).toBe(2);
});

test('fit has a finite positive scale for a single stitch on a covered canvas', () => {
  const size = { widthMm: 0, heightMm: 0 };
  const visibleRect = { x: 0, y: 0, width: 0, height: 0 };
  expect(getFitCamera({ visibleRect, designSize: size, contentSize: size }).scale).toBe(4.8);
});

test('zooming keeps the anchor under the focal point', () => {
  const focalPoint = { x: 300, y: 350 };
  const anchor = convertScreenToDesign(getFitCamera(LAYOUT), focalPoint);
  expect(convertScreenToDesign(zoomCamera(32, anchor, focalPoint, LAYOUT), focalPoint)).toEqual(
    anchor,
  );
});

test.each([
  [0.001, 0.4],
  [10_000, 160],
])('a requested scale of %d is limited to %d', (requestedScale, expectedScale) => {
  expect(zoomCamera(requestedScale, ORIGIN, { x: 224, y: 400 }, LAYOUT).scale).toBe(expectedScale);
});

test('panning moves the camera by the delta', () => {
  expect(panCamera(getFitCamera(LAYOUT), { x: 30, y: -20 }, LAYOUT)).toEqual({
    x: 254,
    y: 380,
    scale: 4,
  });
});

test('panning stops with 80 pt of the design visible on each axis', () => {
  const { x, y } = panCamera(getFitCamera(LAYOUT), { x: 9999, y: -9999 }, LAYOUT);
  expect({ left: x - 200, bottom: y + 100 }).toEqual({ left: 448 - 80, bottom: 100 + 80 });
});

test('panning keeps all of a small design visible', () => {
  const { x } = panCamera({ x: 224, y: 400, scale: 0.4 }, { x: -9999, y: 0 }, LAYOUT);
  expect(x - 20).toBe(24);
});
