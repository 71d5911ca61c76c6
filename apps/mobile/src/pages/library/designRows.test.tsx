import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  listLibraryNames,
  pickFiles,
  pressButton,
  restartApp,
  swipeRow,
} from '../../../../../dev/drivers/appDriver';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';

const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}`) });

async function launchWithDesigns() {
  const services = await launchApp();
  await pickFiles(
    services,
    createDesignFile('Rosé 4x4.pes'),
    createDesignFile('tulip.jef', { widthMm: 60 }),
  );
  await screen.findByText('Added 2 designs to your Library.');
  return services;
}

async function renameTulip(displayName) {
  await fireEvent(getRow('tulip'), 'longPress');
  await enterText('Name', displayName);
  await pressButton('Save');
}

function failWrites(services) {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  services.database.onWrite = () => {
    throw new Error('SQLITE_FULL');
  };
}

afterEach(() => jest.restoreAllMocks());

it('speaks the name, format, size, stitch count and date of a row', async () => {
  await launchWithDesigns();

  expect(
    screen.getByLabelText('tulip.jef, JEF, 60.0 × 30.0 mm, 101 stitches, Today'),
  ).toBeOnTheScreen();
});

describe('delete', () => {
  it('is undone in the same position', async () => {
    await launchWithDesigns();
    await swipeRow('Rosé 4x4.pes');

    await pressButton('Undo');

    expect(listLibraryNames()).toEqual(['tulip.jef', 'Rosé 4x4.pes']);
  });

  it('ignores a short swipe', async () => {
    await launchWithDesigns();

    await swipeRow('tulip.jef', -40);

    expect(listLibraryNames()).toHaveLength(2);
  });

  it('is an accessibility action', async () => {
    await launchWithDesigns();

    await fireEvent(getRow('tulip'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(listLibraryNames()).toEqual(['Rosé 4x4.pes']);
  });

  it('keeps the row and says so when the write fails', async () => {
    failWrites(await launchWithDesigns());

    await swipeRow('tulip.jef');

    expect(screen.getByText(/^Couldn't save this change/)).toBeOnTheScreen();
    expect(listLibraryNames()).toHaveLength(2);
  });
});

describe('rename', () => {
  it('keeps any text, across a restart', async () => {
    const services = await launchWithDesigns();

    await renameTulip(" 刺繍'); DROP TABLE designs;-- ");
    await restartApp(services);

    expect(listLibraryNames()).toEqual(["刺繍'); DROP TABLE designs;--", 'Rosé 4x4.pes']);
  });

  it('refuses a blank name', async () => {
    await launchWithDesigns();

    await renameTulip('  ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps the typed text when the write fails', async () => {
    failWrites(await launchWithDesigns());

    await renameTulip('Spring');

    expect(screen.getByText("Couldn't save this name.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring');
  });
});

describe('search', () => {
  it('ignores letter case, accents and word order', async () => {
    await launchWithDesigns();

    await enterText('Search designs', '4X4 rose');

    expect(listLibraryNames()).toEqual(['Rosé 4x4.pes']);
  });

  it('offers all designs when nothing matches', async () => {
    await launchWithDesigns();
    await enterText('Search designs', 'unicorn');
    expect(listLibraryNames()).toEqual([]);

    await pressButton('Show all designs');

    expect(listLibraryNames()).toHaveLength(2);
  });
});
