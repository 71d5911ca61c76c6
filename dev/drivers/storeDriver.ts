import { listThreads } from '../../apps/mobile/src/storage/threadRepository';
import { createStores, type Stores } from '../../apps/mobile/src/stores/createStores';
import type { Design } from '../../apps/mobile/src/types/design';
import {
  createFakeServices,
  type FakeServices,
  type StorageSnapshot,
} from '../fakes/createFakeServices';
import type { FixtureFile } from '../fixtures/designFixtures';
import { convertToIncomingFile } from './appDriver';

/** The app without its screens. */
interface HeadlessApp {
  services: FakeServices;
  stores: Stores;
}

export async function startHeadlessApp(snapshot?: StorageSnapshot): Promise<HeadlessApp> {
  const services = createFakeServices(snapshot);
  const stores = createStores(services);
  await stores.completeStartup();
  return { services, stores };
}

export function restartHeadlessApp({ services }: HeadlessApp): Promise<HeadlessApp> {
  return startHeadlessApp(services.createSnapshot());
}

export function getDesigns({ stores }: HeadlessApp): Design[] {
  return stores.library.getState().designs;
}

export async function importFiles({ stores }: HeadlessApp, ...files: FixtureFile[]): Promise<void> {
  await stores.imports.getState().importFiles(files.map(convertToIncomingFile));
}

export function listStoredPaths({ services }: HeadlessApp): string[] {
  return [...services.documents.files.keys()].sort();
}

/** Everything that the user has stored, as the app reads it. */
export function readStoredState(app: HeadlessApp) {
  const { services, stores } = app;
  const { customHoops, ownedHoops } = stores.hoops.getState();
  return {
    designs: getDesigns(app).map((design) => ({
      ...design,
      threads: listThreads(services.database, design.id),
      fitOutline: stores.library.getState().getFitOutline(design),
    })),
    settings: stores.settings.getState().settings,
    customHoops,
    ownedHoopIds: ownedHoops.map((hoop) => hoop.id),
    ownedThreadKeys: [...stores.ownedThreads.getState().ownedThreadKeys],
  };
}
