import { screen } from '@testing-library/react-native';

import { launchApp, listLibraryNames, pressButton } from '../../../../../dev/drivers/appDriver';
import { importFiles, startHeadlessApp } from '../../../../../dev/drivers/storeDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';

async function createStoredLibrary(sql = '') {
  const app = await startHeadlessApp();
  await importFiles(app, createDesignFile('rose.pes'));
  app.services.database.execute(sql);
  app.services.documents.files.set('sources/orphan', Uint8Array.of(1));
  return app.services.createSnapshot();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

describe.each([
  [
    'from a newer version',
    () => createStoredLibrary('PRAGMA user_version = 99'),
    'Update Tambour to open your Library',
  ],
  [
    'corrupt',
    async () => ({ ...(await createStoredLibrary()), databaseBytes: new Uint8Array(4096).fill(7) }),
    "Couldn't open your Library",
  ],
  [
    'emptied',
    async () => ({ ...(await createStoredLibrary()), databaseBytes: undefined }),
    "Couldn't open your Library",
  ],
])('a database that is %s', (_name, createSnapshot, expectedTitle) => {
  it('gets a clear screen instead of an empty Library', async () => {
    await launchApp(createFakeServices(await createSnapshot()));

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByText('Open file')).toBeNull();
  });

  it('is not written to, and no file is deleted', async () => {
    const snapshot = await createSnapshot();
    const services = createFakeServices(snapshot);
    services.database.onWrite = jest.fn();

    await launchApp(services);

    expect(services.database.onWrite).not.toHaveBeenCalled();
    expect([...services.documents.files]).toEqual(snapshot.documents);
  });
});

it('opens the Library when Try again succeeds', async () => {
  const services = createFakeServices(await createStoredLibrary());
  jest.spyOn(services, 'openDatabase').mockImplementationOnce(() => {
    throw new Error('SQLITE_BUSY');
  });
  await launchApp(services);

  await pressButton('Try again');

  expect(await screen.findByText('rose.pes')).toBeOnTheScreen();
});

it('returns to the Library after a page crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await launchApp(
    createFakeServices(await createStoredLibrary("UPDATE threads SET source = 'null'")),
  );
  await pressButton(/^rose\.pes/);

  await pressButton('Back to Library');

  expect(listLibraryNames()).toEqual(['rose.pes']);
});

it('starts, and lists the other designs, when one stored design is unreadable', async () => {
  const app = await startHeadlessApp();
  await importFiles(app, createDesignFile('rose.pes'));
  for (const path of app.services.documents.files.keys())
    app.services.documents.files.set(path, Uint8Array.of(0));
  await importFiles(app, createDesignFile('tulip.pes', { widthMm: 60 }));

  await launchApp(createFakeServices(app.services.createSnapshot()));

  expect(await screen.findByText('File missing')).toBeOnTheScreen();
  expect(listLibraryNames()).toEqual(['tulip.pes', 'rose.pes']);
});
