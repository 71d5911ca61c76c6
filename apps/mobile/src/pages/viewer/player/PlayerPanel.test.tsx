import { createPatternFromCommands, createThread } from '@tambour/pattern';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  launchApp,
  openInViewer,
  pressButton,
  selectMenuItem,
} from '../../../../../../dev/drivers/appDriver';
import { createDesignFile } from '../../../../../../dev/fixtures/designFixtures';

/** Opens the player on blocks of 100 stitches, and pauses it at the first stitch. */
async function openPlayer(
  threads = [createThread('#FF0000', { code: '1720', name: 'Poppy' }), createThread('#0000FF')],
) {
  const row = Array.from({ length: 100 }, (_, index) => [3 * index, 10 * (index % 2)]);
  const commands = threads.flatMap(() => ['colorChange', ...row]).slice(1);
  await openInViewer(
    await launchApp(),
    createDesignFile('rows.pes', createPatternFromCommands(commands, threads)),
  );
  await pressButton('Play');
  await runScrubberAction('decrement');
}

function getScrubber() {
  return screen.getByRole('adjustable', { name: 'Sewing progress' });
}

async function runScrubberAction(actionName) {
  await fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('names the current thread and stitch', async () => {
  await openPlayer();
  expect(screen.getByText('Step 1 of 2 · 1720 Poppy')).toBeOnTheScreen();
  expect(screen.getByText('Stitch 1 of 200')).toBeOnTheScreen();
});

test('playing advances the stitch number', async () => {
  await openPlayer();
  await pressButton('Play');
  expect(await screen.findByText(/^Stitch (?!1 of)/, {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('steps by stitch', async () => {
  await openPlayer();
  await pressButton('Next stitch');
  await pressButton('Next stitch');
  await pressButton('Previous stitch');
  expect(screen.getByText('Stitch 2 of 200')).toBeOnTheScreen();
});

test('steps by color', async () => {
  await openPlayer();
  await pressButton('Next color');
  expect(screen.getByText(/^Step 2 of 2/)).toBeOnTheScreen();
  expect(screen.getByText('Stitch 101 of 200')).toBeOnTheScreen();
});

test('the speed button selects the next speed', async () => {
  await openPlayer();
  await pressButton('Speed, 1 times');
  expect(screen.getByText('4×')).toBeOnTheScreen();
});

test('dragging the scrubber seeks to the stitch under the finger', async () => {
  await openPlayer();
  await fireEvent(getScrubber(), 'layout', { nativeEvent: { layout: { width: 400 } } });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('scrubber-pan'), [
      { x: 10 },
      { x: 50 },
      { x: 300 },
      { x: 300 },
    ]),
  );
  expect(screen.getByText('Stitch 150 of 200')).toBeOnTheScreen();
});

test('a screen reader moves the scrubber in steps of 5%', async () => {
  await openPlayer();
  await runScrubberAction('increment');
  expect(screen.getByText('Stitch 11 of 200')).toBeOnTheScreen();
});

test('labels a stop', async () => {
  await openPlayer([createThread('#FF0000'), createThread('#FF0000')]);
  await pressButton('Next color');
  expect(screen.getByText('Step 2 of 2 · Stop, same thread')).toBeOnTheScreen();
});

test('labels an appliqué step', async () => {
  await openPlayer([
    createThread('#FFC8C8', { machineFunction: 'appliquePosition' }),
    createThread('#FF0000'),
  ]);
  expect(screen.getByText('Step 1 of 2 · Appliqué position')).toBeOnTheScreen();
});

test('pauses when the app goes to the background', async () => {
  await openPlayer();
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  await pressButton('Play');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();

  await act(async () => addEventListener.mock.lastCall[1]('background'));
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('Done returns to the toolbar', async () => {
  await openPlayer();
  await pressButton('Done');
  expect(screen.getByRole('switch', { name: 'Jumps' })).toBeOnTheScreen();
});

test('rotating the design closes the player', async () => {
  await openPlayer();
  await selectMenuItem('Turn 90°');
  expect(await screen.findByRole('switch', { name: 'Jumps' })).toBeOnTheScreen();
});
