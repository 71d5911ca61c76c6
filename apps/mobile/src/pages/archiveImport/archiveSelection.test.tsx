import { screen, waitFor } from '@testing-library/react-native';

import {
  flushTimers,
  launchApp,
  listLibraryNames,
  pickFiles,
  pressButton,
  pressControl,
} from '../../../../../dev/drivers/appDriver';
import { getHoopRowName } from '../../../../../dev/drivers/hoopDriver';
import { startHeadlessApp } from '../../../../../dev/drivers/storeDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createZipFile } from '../../../../../dev/fixtures/archiveFixtures';
import {
  createDamagedFile,
  createDesignFile,
  createTextFile,
  type FixtureFile,
} from '../../../../../dev/fixtures/designFixtures';
import type { Settings } from '../../types/settings';

const FLOWERS = ['dst', 'jef', 'pes'].flatMap((extension) => [
  createDesignFile(`rose.${extension}`),
  createDesignFile(`tulip.${extension}`, { widthMm: 120 }),
]);

async function openSelection(files: FixtureFile[], settings: Partial<Settings> = {}) {
  const app = await startHeadlessApp();
  app.stores.settings.getState().updateSettings(settings);
  const services = await launchApp(createFakeServices(app.services.createSnapshot()));
  await pickFiles(services, createZipFile('flowers.zip', files));
  await screen.findByRole('heading', { name: 'Choose designs' });
  return services;
}

function listRowLabels(): string[] {
  return screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);
}

async function addSelectedDesigns(): Promise<void> {
  await pressButton(/^Add \d/);
  await screen.findByText(/^Added \d+ designs/);
}

it('lists one row per design and size, with its directory', async () => {
  await openSelection([
    createDesignFile('5x7/rose.pes', { widthMm: 120 }),
    createDesignFile('4x4/rose.pes'),
    createDesignFile('4x4/rose.dst'),
  ]);

  expect(listRowLabels()).toEqual([
    'rose, 40.0 × 30.0 mm, PES, 4x4',
    'rose, 120.0 × 30.0 mm, PES, 5x7',
  ]);
});

it('leaves out a top directory that holds every design', async () => {
  await openSelection([createDesignFile('Pack/4x4/rose.pes'), createDesignFile('Pack/tulip.dst')]);

  expect(listRowLabels()).toEqual(['rose, 40.0 × 30.0 mm, PES, 4x4', 'tulip, 40.0 × 30.0 mm, DST']);
});

it('shows a thumbnail in each row', async () => {
  await openSelection(FLOWERS);

  await waitFor(() =>
    expect(
      screen.getAllByTestId('archive-thumbnail', { includeHiddenElements: true }),
    ).toHaveLength(2),
  );
});

it('mounts only the first rows of a long list', async () => {
  await openSelection(Array.from({ length: 60 }, (_, index) => createDesignFile(`${index}.dst`)));

  expect(screen.getByText('60 of 60 designs selected')).toBeOnTheScreen();
  expect(listRowLabels().length).toBeLessThan(20);
});

it('adds every design in its richest format', async () => {
  await openSelection(FLOWERS);

  await addSelectedDesigns();

  expect(listLibraryNames()).toEqual(['rose.pes', 'tulip.pes']);
});

it('preselects the format that My machine reads', async () => {
  await openSelection(FLOWERS, { machineBrand: 'janome' });

  await addSelectedDesigns();

  expect(listLibraryNames()).toEqual(['rose.jef', 'tulip.jef']);
});

it('changes the format of one design', async () => {
  await openSelection(FLOWERS);

  await pressButton(/^Format of rose/);
  await pressControl('radio', /DST/);
  await addSelectedDesigns();

  expect(listLibraryNames()).toEqual(['rose.dst', 'tulip.pes']);
});

it('changes the format of all designs', async () => {
  await openSelection(FLOWERS);

  await pressButton(/^Format of rose/);
  await pressControl('switch', 'Use for all designs');
  await pressControl('radio', /DST/);
  await addSelectedDesigns();

  expect(listLibraryNames()).toEqual(['rose.dst', 'tulip.dst']);
});

it('opens the only selected design in the Viewer', async () => {
  await openSelection(FLOWERS);

  await pressControl('checkbox', /^rose/);
  await pressButton('Add 1 design');

  expect(await screen.findByLabelText(/^Design preview: tulip\.pes/)).toBeOnTheScreen();
});

it('disables the button when nothing is selected', async () => {
  await openSelection(FLOWERS);

  await pressButton('Select none');

  expect(screen.getByRole('button', { name: 'Add designs' })).toBeDisabled();
});

it('adds nothing when the user goes back', async () => {
  await openSelection(FLOWERS);

  await pressButton('Back');
  await flushTimers();

  expect(screen.getByRole('button', { name: 'Open file' })).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual([]);
});

it('lists the unreadable files before anything is added', async () => {
  await openSelection([...FLOWERS, createTextFile('extras/daisy.pes')]);

  await pressButton('Show');

  expect(screen.getByText('extras/daisy.pes')).toBeOnTheScreen();
});

describe('hoop fit', () => {
  it.each([
    [{ widthMm: 130, heightMm: 180 }, 'Fits 5 × 7 in'],
    [{ widthMm: 180, heightMm: 130 }, 'Fits if turned 90°'],
    [{ widthMm: 180, heightMm: 180 }, 'Too big for your hoop'],
  ])('labels %j as "%s" for the default hoop', async (size, expectedLabel) => {
    const files = [createDesignFile('daisy.pes', size), ...FLOWERS];

    await openSelection(files, { defaultHoopId: 'brother-130x180' });

    expect(listRowLabels()[0]).toContain(expectedLabel);
  });

  it('does not confirm the fit of a damaged file', async () => {
    const files = [createDamagedFile('daisy.dst'), ...FLOWERS];

    await openSelection(files, { defaultHoopId: 'brother-130x180' });

    expect(listRowLabels()[0]).toContain("Fit can't be confirmed, May be damaged");
  });

  it('selects only the designs that fit', async () => {
    await openSelection(FLOWERS, { defaultHoopId: 'brother-100x100' });

    await pressButton('Only those that fit');

    expect(screen.getByRole('checkbox', { checked: true, name: /^rose/ })).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { checked: false, name: /^tulip/ })).toBeOnTheScreen();
  });

  it('checks against a hoop that the user marks from the list', async () => {
    await openSelection(FLOWERS);

    await pressButton('Check hoop fit');
    await pressControl('checkbox', getHoopRowName('4 × 4 in'));
    await pressButton('Back');

    expect(listRowLabels()[0]).toContain('Fits 4 × 4 in');
  });
});
