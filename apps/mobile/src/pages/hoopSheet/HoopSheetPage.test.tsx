import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import {
  launchApp,
  openInViewer,
  pressButton,
  pressControl,
} from '../../../../../dev/drivers/appDriver';
import { chooseHoop, getHoopRowName, markHoopsOwned } from '../../../../../dev/drivers/hoopDriver';
import { createDamagedFile } from '../../../../../dev/fixtures/designFixtures';
import { OVERSIZE_FILE, WIDE_FILE } from '../../../../../dev/fixtures/inspectionFixtures';

const getHoopRow = (hoopLabel) => screen.getByRole('radio', { name: getHoopRowName(hoopLabel) });

async function openSheet(file = OVERSIZE_FILE) {
  await openInViewer(await launchApp(), file);
  await pressButton('Hoop');
}

it('lists None, which is selected at first, and 30 hoops', async () => {
  await openSheet();

  expect(screen.getAllByRole('radio')).toHaveLength(31);
  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

it('gives each row its verdict', async () => {
  await openSheet();

  expect(getHoopRow('4 × 4 in')).toHaveTextContent(/100 × 100 mm.*Exceeds by 10 × 10 mm/);
  expect(getHoopRow('5 × 7 in')).toHaveTextContent(/130 × 180 mm.*Fits/);
});

it('confirms no fit for a damaged file', async () => {
  await openSheet(createDamagedFile('cut.dst'));

  expect(screen.getAllByText("Can't be confirmed")).toHaveLength(30);
});

it('notes the approximate outline on the Large Oval only', async () => {
  await openSheet();

  expect(screen.getByRole('radio', { name: /Approximate outline/ })).toHaveTextContent(
    /^Large Oval/,
  );
});

it('puts owned hoops first and lists them once', async () => {
  const services = await launchApp();
  await markHoopsOwned('Maxi');
  await openInViewer(services, OVERSIZE_FILE);

  await pressButton('Hoop');

  const rows = screen.getAllByRole('radio');
  expect(rows[1]).toHaveTextContent(/^Maxi.*Bernina/);
  expect(rows).toHaveLength(31);
});

it('scrolls to the chosen hoop when it opens', async () => {
  await openInViewer(await launchApp(), OVERSIZE_FILE);
  await chooseHoop('Maxi');
  await pressButton('Hoop');

  let rowFrame = getHoopRow('Maxi');
  while (!rowFrame.props.onLayout) rowFrame = rowFrame.parent;

  await fireEvent(rowFrame, 'layout', { nativeEvent: { layout: { y: 1120 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 1000, animated: false });
});

it('removes the verdict when None is chosen', async () => {
  await openInViewer(await launchApp(), OVERSIZE_FILE);
  await chooseHoop('4 × 4 in');

  await pressButton('Hoop');
  await pressControl('radio', 'None');
  await pressButton('Done');

  expect(screen.queryByText(/exceeds|Too big/)).toBeNull();
});

it('saves the hoop for the open design only', async () => {
  const services = await launchApp();
  await openInViewer(services, OVERSIZE_FILE);
  await chooseHoop('4 × 4 in');
  await pressButton('Back');

  await openInViewer(services, WIDE_FILE);
  await pressButton('Hoop');

  expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
});

it('is replaced by My hoops, from which Back leads to the Viewer', async () => {
  await openSheet();

  await pressButton('Add my hoops');
  expect(screen.getByRole('heading', { name: 'My hoops' })).toBeOnTheScreen();
  await pressButton('Back');

  expect(screen.getByTestId('status-strip')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
