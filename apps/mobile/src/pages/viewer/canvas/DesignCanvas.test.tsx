import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  flushTimers,
  launchApp,
  openInViewer,
  pressButton,
  selectMenuItem,
} from '../../../../../../dev/drivers/appDriver';
import { createFakeServices } from '../../../../../../dev/fakes/createFakeServices';
import { createDesignFile } from '../../../../../../dev/fixtures/designFixtures';

/** The default fixture is 40 × 30 mm; at 448 pt, less the margins, it fits at 10 pt/mm. */
const CANVAS_LAYOUT = { x: 0, y: 0, width: 448, height: 600 };
const FIT_TRANSFORM = [{ translateX: 224 }, { translateY: 300 }, { scale: 10 }];
const TIMEOUT = { timeout: 20_000 };

function getCanvas() {
  return screen.getByTestId('design-canvas');
}

/** Under Jest, Skia's elements are host components. */
function queryDrawings(type) {
  return getCanvas().queryAll((element) => element.type === type);
}

async function waitForTransform(expected) {
  await waitFor(
    () => expect(queryDrawings('skGroup')[0].props.transform.get()).toEqual(expected),
    TIMEOUT,
  );
}

async function waitUntilRendered() {
  await waitFor(() => expect(getCanvas()).not.toBeBusy(), TIMEOUT);
}

async function openCanvas(services = createFakeServices()) {
  await openInViewer(await launchApp(services), createDesignFile('frame.pes'));
  await fireEvent(getCanvas(), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
  await waitUntilRendered();
  return services;
}

async function runCanvasAction(actionName) {
  await fireEvent(getCanvas(), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function fireGesture(testId, events) {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushTimers();
}

test('opens fitted to the canvas', async () => {
  await openCanvas();
  await waitForTransform(FIT_TRANSFORM);
});

test('a pinch zooms around the focal point', async () => {
  await openCanvas();
  const touch = { focalX: 124, focalY: 300, numberOfPointers: 2 };
  await fireGesture(
    'canvas-pinch',
    [1, 1, 2, 2].map((scale) => ({ ...touch, scale })),
  );
  await waitForTransform([{ translateX: 324 }, { translateY: 300 }, { scale: 20 }]);
});

test('a double tap fits the design, with a haptic tap', async () => {
  const services = await openCanvas();
  await runCanvasAction('zoomIn');
  await waitForTransform([{ translateX: 224 }, { translateY: 300 }, { scale: 20 }]);

  await fireGesture('canvas-double-tap', []);
  await waitForTransform(FIT_TRANSFORM);
  expect(services.hapticTapCount).toBe(1);
});

test('a resize keeps the zoom that the user chose', async () => {
  await openCanvas();
  await runCanvasAction('zoomOut');
  await waitForTransform([{ translateX: 224 }, { translateY: 300 }, { scale: 5 }]);

  await fireEvent(getCanvas(), 'layout', {
    nativeEvent: { layout: { ...CANVAS_LAYOUT, height: 200 } },
  });
  await waitForTransform([{ translateX: 224 }, { translateY: 195 }, { scale: 5 }]);
});

test('rotating the design fits it again', async () => {
  await openCanvas();
  await runCanvasAction('zoomOut');
  await selectMenuItem('Turn 90°');
  await waitForTransform([{ translateX: 224 }, { translateY: 300 }, { scale: 400 / 30 }]);
});

test('leaving the Viewer disposes the images', async () => {
  await openCanvas();
  const images = queryDrawings('skImageShader').map(({ props }) => props.image.ref);
  expect(images.map((image) => image.isDeleted())).toEqual([false, false]);

  await pressButton('Back');
  await waitFor(() => expect(images.map((image) => image.isDeleted())).toEqual([true, true]));
});

test('a failed render says so, and can be tried again', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const makeVertices = jest.spyOn(Skia, 'MakeVertices').mockImplementation(() => {
    throw new Error('Out of memory.');
  });
  await openCanvas();
  expect(screen.getByText("Couldn't draw this design.")).toBeOnTheScreen();

  makeVertices.mockRestore();
  await pressButton('Try again');
  await waitFor(() => expect(queryDrawings('skImageShader')).toHaveLength(2), TIMEOUT);
  expect(screen.queryByText("Couldn't draw this design.")).toBeNull();
  warn.mockRestore();
});
