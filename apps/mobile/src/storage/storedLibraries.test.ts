import { listHoops } from '@tambour/hoops';
import { findThreadByKey, listThreadCharts } from '@tambour/threads';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getDesigns, readStoredState, startHeadlessApp } from '../../../../dev/drivers/storeDriver';
import { MIGRATIONS } from './migrations';

// Each directory holds what a released version stored, with every kind of saved value. Never edit
// its database or documents: every later version must open them whole.
const FIXTURE_DIRECTORY = path.join(__dirname, '../../../../dev/fixtures/storedLibraries');
const VERSION_NAMES = readdirSync(FIXTURE_DIRECTORY);

const readFixture = (...segments) => readFileSync(path.join(FIXTURE_DIRECTORY, ...segments));

function openStoredLibrary(versionName) {
  const documentDirectory = path.join(FIXTURE_DIRECTORY, versionName, 'documents');
  const documents = readdirSync(documentDirectory).flatMap((directory) =>
    readdirSync(path.join(documentDirectory, directory)).map((fileName) => [
      `${directory}/${fileName}`,
      new Uint8Array(readFixture(versionName, 'documents', directory, fileName)),
    ]),
  );
  return startHeadlessApp({
    databaseBytes: new Uint8Array(readFixture(versionName, 'tambour.db')),
    documents,
  });
}

it('has a stored library for every schema version', () => {
  expect(VERSION_NAMES).toEqual(MIGRATIONS.map((_, index) => `v${index + 1}`));
});

describe.each(VERSION_NAMES)('the stored library %s', (versionName) => {
  it('opens with every saved value', async () => {
    const expectedState = JSON.parse(readFixture(versionName, 'expected.json').toString());

    expect(readStoredState(await openStoredLibrary(versionName))).toMatchObject(expectedState);
  });

  it('loads the content of every design', async () => {
    const app = await openStoredLibrary(versionName);

    const contents = await Promise.all(
      getDesigns(app).map(app.stores.library.getState().loadContent),
    );

    expect(contents.map((content) => content.pattern?.stitchCount ?? content.kind)).toEqual([
      'picture',
      69,
      101,
      202,
      303,
    ]);
  });

  it('refers to hoops, charts and threads that still exist', async () => {
    const { designs, settings, ownedThreadKeys } = readStoredState(
      await openStoredLibrary(versionName),
    );

    expect(listHoops().map((hoop) => hoop.id)).toContain(designs.at(-1).hoopId);
    expect(listThreadCharts().map((chart) => chart.id)).toContain(settings.matchChartIds[0]);
    expect(ownedThreadKeys.map((key) => findThreadByKey(key).code)).toEqual(['0010', '1703']);
  });
});
