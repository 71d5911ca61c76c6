import { screen } from '@testing-library/react-native';

import { launchApp, openInViewer, pressButton } from '../../../../../dev/drivers/appDriver';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import {
  createSingleThreadFile,
  STITCH_CHECK_FILE,
} from '../../../../../dev/fixtures/inspectionFixtures';

async function startCheck(file) {
  await openInViewer(await launchApp(), file);
  await pressButton('Info');
  await pressButton(/^Check the stitches/);
}

it('shows a busy state before the result', async () => {
  await openInViewer(await launchApp(), STITCH_CHECK_FILE);
  await pressButton('Info');
  jest.useFakeTimers();

  await pressButton(/^Check the stitches/);
  jest.useRealTimers();

  expect(screen.getByText('Checking the stitches…')).toBeOnTheScreen();
});

it('has nothing to show for an ordinary design', async () => {
  await startCheck(createDesignFile('rose.pes'));

  expect(await screen.findByText('Nothing unusual found')).toBeOnTheScreen();
  expect(screen.queryByText('Show on design')).toBeNull();
});

it('counts each kind of finding, and offers to show those that exist', async () => {
  await startCheck(STITCH_CHECK_FILE);

  expect(await screen.findByText('1 dense spot')).toBeOnTheScreen();
  expect(screen.getByText('2 long stitches')).toBeOnTheScreen();
  expect(screen.getByText('No tiny stitches')).toBeOnTheScreen();
  expect(screen.getAllByText('Show on design')).toHaveLength(2);
});

it('returns to the Viewer with the finding marked', async () => {
  await startCheck(STITCH_CHECK_FILE);

  await pressButton('Show on design: 2 long stitches');

  expect(screen.getByText('2 long stitches marked')).toBeOnTheScreen();
  expect(screen.getByTestId('status-strip')).toBeOnTheScreen();
});

it('still has its result when Design Info opens again', async () => {
  await startCheck(STITCH_CHECK_FILE);
  await pressButton('Show on design: 1 dense spot');

  await pressButton('Info');

  expect(screen.getByText('2 long stitches')).toBeOnTheScreen();
});

it('says when there are more findings than markers', async () => {
  const zigzag = Array.from({ length: 601 }, (_, index) => [150 * (index % 2), 2 * index]);
  await startCheck(createSingleThreadFile('satin.pes', zigzag));

  await pressButton('Show on design: 600 long stitches');

  expect(screen.getByText('600 long stitches, marked in the first 500 places')).toBeOnTheScreen();
});
