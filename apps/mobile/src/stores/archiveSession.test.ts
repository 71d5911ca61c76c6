import { createZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';
import type { ImportRequest } from '../storage/importDesign';
import type { Settings } from '../types/settings';
import { createArchiveSession } from './archiveSession';

const FLOWERS = createZipFile('flowers.zip', [
  createDesignFile('rose.pes'),
  createDesignFile('tulip.pes', { widthMm: 60 }),
]);

function createSession() {
  const importRequest = jest.fn(async ({ fileName }: ImportRequest) => ({
    designId: fileName,
    isDuplicate: false,
  }));
  const session = createArchiveSession(FLOWERS.name, FLOWERS.bytes, {
    getSettings: () => ({ units: 'mm', machineBrand: null }) as Settings,
    listDisplayNames: () => [],
    importRequest,
  });
  return { ...session, importRequest };
}

it('imports nothing and reports nothing when the scan is canceled', async () => {
  const { store, runImport, importRequest } = createSession();
  store.subscribe((state) => state.cancel());

  expect(await runImport()).toEqual({ results: [], failures: [] });
  expect(importRequest).not.toHaveBeenCalled();
});

it('imports a selection once when it is submitted twice', async () => {
  const { store, runImport, importRequest } = createSession();
  store.subscribe(({ phase, designs, getPreferredFile, submitSelection }) => {
    if (phase !== 'selecting') return;
    submitSelection(designs.map(getPreferredFile));
    submitSelection(designs.map(getPreferredFile));
  });

  await runImport();

  expect(importRequest).toHaveBeenCalledTimes(2);
});
