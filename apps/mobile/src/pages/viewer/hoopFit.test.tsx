import { screen } from '@testing-library/react-native';

import {
  launchApp,
  openInViewer,
  openLibraryRow,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../../dev/drivers/appDriver';
import { chooseHoop, markHoopsOwned } from '../../../../../dev/drivers/hoopDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createDamagedFile, createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import {
  createSingleThreadFile,
  OVERSIZE_FILE,
  WIDE_FILE,
} from '../../../../../dev/fixtures/inspectionFixtures';

const createSizedFile = (widthMm, heightMm) => createDesignFile('sized.pes', { widthMm, heightMm });

async function openWithHoop(file, hoopLabel) {
  const services = await launchApp();
  await openInViewer(services, file);
  await chooseHoop(hoopLabel);
  return services;
}

describe('verdict', () => {
  it('fits exactly 100.0 mm in a 100 mm hoop', async () => {
    await openWithHoop(createSizedFile(100, 100), '4 × 4 in');

    expect(screen.getByText('Fits 4 × 4 in')).toBeOnTheScreen();
  });

  it('exceeds a 100 mm hoop at 100.1 mm', async () => {
    await openWithHoop(createSizedFile(100.1, 100), '4 × 4 in');

    expect(screen.getByText('Design exceeds hoop by 0.1 × 0 mm')).toBeOnTheScreen();
  });

  it('ignores a jump far outside the stitches', async () => {
    const file = createSingleThreadFile('jump.dst', [
      [0, 0],
      [100, 100],
      ['jump', 3000, 3000],
      ['jump', 200, 200],
      [200, 200],
      [300, 300],
    ]);
    await openWithHoop(file, '4 × 4 in');

    expect(screen.getByText('Fits 4 × 4 in')).toBeOnTheScreen();
  });

  it('centers the hoop on a design that is far from its origin', async () => {
    const diagonal = Array.from({ length: 11 }, (_, index) => [
      2000 + 100 * index,
      2000 + 100 * index,
    ]);
    await openWithHoop(
      createSingleThreadFile('offset.dst', [['jump', 2000, 2000], ...diagonal]),
      '4 × 4 in',
    );

    expect(screen.getByText('Fits 4 × 4 in')).toBeOnTheScreen();
  });

  it('fits an 88 mm circle in a 90 mm round hoop, which its bounding box exceeds', async () => {
    const circle = Array.from({ length: 72 }, (_, index) => {
      const angle = (index * Math.PI) / 36;
      return [Math.round(440 * Math.cos(angle)), Math.round(440 * Math.sin(angle))];
    });
    await openWithHoop(createSingleThreadFile('circle.pes', circle), 'Round 12 cm');

    expect(screen.getByText('Fits Round 12 cm')).toBeOnTheScreen();
  });

  it('states the excess in inches, rounded up', async () => {
    const services = createFakeServices();
    services.regionCode = 'US';
    await openInViewer(await launchApp(services), createSizedFile(110, 100.1));
    await chooseHoop('4 × 4 in');

    expect(screen.getByText('Design exceeds hoop by 0.40 × 0.01 in')).toBeOnTheScreen();
  });

  it('is not confirmed for a damaged file', async () => {
    await openWithHoop(createDamagedFile('cut.dst'), '4 × 4 in');

    expect(screen.getByText("Hoop fit can't be confirmed")).toBeOnTheScreen();
    expect(screen.getByText("Fit can't be confirmed")).toBeOnTheScreen();
  });

  it('says that the outline of the Large Oval is approximate', async () => {
    await openWithHoop(WIDE_FILE, 'Large Oval');

    expect(screen.getByText(/This hoop's outline is approximate\./)).toBeOnTheScreen();
  });
});

describe('advice', () => {
  it('offers a rotation without applying it', async () => {
    await openWithHoop(WIDE_FILE, '5 × 7 in');

    expect(screen.getByText('Fits if turned 90°.')).toBeOnTheScreen();
    expect(screen.getByText('170.0 × 120.0 mm')).toBeOnTheScreen();
  });

  it('keeps the rotation and the fit after a restart', async () => {
    const services = await openWithHoop(WIDE_FILE, '5 × 7 in');

    await pressButton('Turn');
    await restartApp(services);
    await openLibraryRow(WIDE_FILE.name);

    expect(screen.getByTestId('status-strip')).toHaveTextContent(
      /120\.0 × 170\.0 mm.*Fits 5 × 7 in/,
    );
  });

  it('undoes a rotation', async () => {
    await openWithHoop(WIDE_FILE, '5 × 7 in');

    await pressButton('Turn');
    await pressButton('Undo');

    expect(screen.getByText('Design exceeds hoop by 40 × 0 mm')).toBeOnTheScreen();
  });

  it.each([
    [147.6, 208.2, '4 × 4 in', 'Needs a 6 × 10 in hoop.'],
    [190, 190, '4 × 4 in', 'Needs an 8 × 8 in hoop.'],
    [135, 135, 'Hoop A / M2', 'Needs an SQ14b hoop.'],
    [300, 300, '4 × 4 in', 'Too big for every Brother / Baby Lock hoop in the list.'],
  ])(
    'advises a %s × %s mm design in the hoop %s: %s',
    async (width, height, hoop, expectedAdvice) => {
      await openWithHoop(createSizedFile(width, height), hoop);

      expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
    },
  );

  it('does not offer to switch to a hoop that is not owned', async () => {
    await openWithHoop(OVERSIZE_FILE, '4 × 4 in');

    expect(screen.queryByRole('button', { name: /^Use my/ })).toBeNull();
  });

  it('switches to the smallest owned hoop that fits', async () => {
    const services = await launchApp();
    await markHoopsOwned('8 × 12 in', '6 × 10 in');
    await openInViewer(services, OVERSIZE_FILE);
    await chooseHoop('4 × 4 in');

    expect(screen.getByText('Needs a 6 × 6 in hoop. Your 6 × 10 in works too.')).toBeOnTheScreen();
    await pressButton('Use my 6 × 10 in');

    expect(screen.getByText('Fits 6 × 10 in')).toBeOnTheScreen();
  });
});

describe('haptic tap', () => {
  it('plays when the verdict changes, not when another hoop gives the same verdict', async () => {
    const services = await openWithHoop(OVERSIZE_FILE, '4 × 4 in');
    expect(services.hapticTapCount).toBe(1);

    await chooseHoop('5 × 7 in');
    expect(services.hapticTapCount).toBe(2);

    await chooseHoop('6 × 10 in');
    expect(services.hapticTapCount).toBe(2);
  });

  it('does not play for None', async () => {
    const services = await openWithHoop(OVERSIZE_FILE, '4 × 4 in');

    await pressButton('Hoop');
    await pressControl('radio', 'None');

    expect(services.hapticTapCount).toBe(1);
  });

  it('does not play when a design opens with its hoop', async () => {
    const services = await restartApp(await openWithHoop(OVERSIZE_FILE, '4 × 4 in'));

    await openLibraryRow(OVERSIZE_FILE.name);

    expect(screen.getByText('Too big')).toBeOnTheScreen();
    expect(services.hapticTapCount).toBe(0);
  });
});
