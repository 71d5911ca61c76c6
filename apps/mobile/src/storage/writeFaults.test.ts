import { waitFor } from '@testing-library/react-native';

import {
  getDesigns,
  importFiles,
  readStoredState,
  restartHeadlessApp,
  startHeadlessApp,
} from '../../../../dev/drivers/storeDriver';
import { createZipFile } from '../../../../dev/fixtures/archiveFixtures';
import { injectWriteFault } from '../../../../dev/fakes/injectWriteFault';
import { createDesignFile, createTextFile } from '../../../../dev/fixtures/designFixtures';
import { listThreads } from './threadRepository';

const ROSE = createDesignFile('rose.dst', { threadHexes: ['#FF0000', '#00FF00'] });
const TULIP = createDesignFile('tulip.pes', { widthMm: 60 });
const DAISY = createDesignFile('daisy.pes', { widthMm: 50 });
const ROSE_COLORS = createTextFile('rose.col', '2\r\n0,10,20,30\r\n1,40,50,60\r\n');
const CHART_THREAD = {
  brand: 'Isacord',
  productLine: 'Polyester',
  code: '1703',
  name: 'Poppy',
  hex: '#FF0000',
};
const CUSTOM_HOOP = { id: 'custom-1', label: 'Cap', widthMm: 130, heightMm: 60, shape: 'rect' };
const START_TIME = Date.UTC(2027, 0, 10);

const getRoseId = (app) => getDesigns(app).find((design) => design.fileName === ROSE.name).id;

const OPERATIONS = {
  import: (app) => importFiles(app, TULIP),
  'duplicate import with a color sidecar': (app) => importFiles(app, ROSE, ROSE_COLORS),
  delete: async (app) => {
    jest.useFakeTimers();
    app.stores.library.getState().deleteDesign(getRoseId(app));
    await jest.runAllTimersAsync();
    jest.useRealTimers();
  },
  rename: (app) =>
    app.stores.library.getState().updateDesign(getRoseId(app), { displayName: 'Rosa' }),
  match: (app) => {
    const threads = listThreads(app.services.database, getRoseId(app));
    const matchedThreads = threads.map((thread) => ({
      ...thread,
      match: { thread: CHART_THREAD, deltaE: 3 },
    }));
    app.stores.openDesign.getState().saveThreads(getRoseId(app), matchedThreads);
  },
  recolor: (app) => {
    const threads = listThreads(app.services.database, getRoseId(app));
    const recoloredThreads = threads.map((thread) => ({
      ...thread,
      override: { hex: '#123456', chartThread: null },
    }));
    app.stores.openDesign.getState().saveThreads(getRoseId(app), recoloredThreads);
  },
  settings: (app) =>
    app.stores.settings.getState().updateSettings({ units: 'in', paperSize: 'Letter' }),
  'custom hoop deletion': (app) => app.stores.hoops.getState().deleteCustomHoop(CUSTOM_HOOP.id),
  'owned threads': (app) => app.stores.ownedThreads.getState().setThreadsOwned(['a', 'b'], true),
};

async function createInitialSnapshot() {
  const app = await startHeadlessApp();
  app.stores.hoops.getState().saveCustomHoop(CUSTOM_HOOP);
  app.stores.settings.getState().updateSettings({ defaultHoopId: CUSTOM_HOOP.id });
  await importFiles(app, ROSE);
  return app.services.createSnapshot();
}

async function readStateAfterRestart(app) {
  const restartedApp = await restartHeadlessApp(app);
  return {
    ...readStoredState(restartedApp),
    files: Object.fromEntries(restartedApp.services.documents.files),
  };
}

async function runOperation(app, operation) {
  await operation(app);
  return readStateAfterRestart(app);
}

/** The state after a fault at each write in turn; the last run makes too few writes to reach its fault. */
async function listFaultedStates(snapshot, mode, operation) {
  const states = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const app = await startHeadlessApp(snapshot);
    const fault = injectWriteFault(app.services, mode, faultIndex);
    states.push(await runOperation(app, operation));
    if (!fault.hasFired()) return states;
  }
}

async function importWholeArchive(app, files) {
  const importing = importFiles(app, createZipFile('garden.zip', files));
  const getSession = () => app.stores.imports.getState().archiveSession.getState();
  await waitFor(() => expect(getSession().phase).toBe('selecting'));
  const session = getSession();
  session.submitSelection(session.designs.map(session.getPreferredFile));
  await importing;
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(START_TIME);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

describe.each(['fail', 'kill'])('when one write is made to %s', (mode) => {
  it.each(Object.entries(OPERATIONS))(
    '%s is wholly undone or wholly done after a restart',
    async (_name, operation) => {
      const snapshot = await createInitialSnapshot();
      const stateBefore = await readStateAfterRestart(await startHeadlessApp(snapshot));
      const stateAfter = await runOperation(await startHeadlessApp(snapshot), operation);
      expect(stateAfter).not.toEqual(stateBefore);

      for (const state of await listFaultedStates(snapshot, mode, operation)) {
        expect([stateBefore, stateAfter]).toContainEqual(state);
      }
    },
  );

  it('each design of a ZIP is wholly absent or wholly present after a restart', async () => {
    const snapshot = await createInitialSnapshot();
    // An archive is imported from its last design to its first.
    const wholeStates = [];
    for (const files of [[], [DAISY], [TULIP], [TULIP, DAISY]]) {
      wholeStates.push(
        await runOperation(await startHeadlessApp(snapshot), (app) => importFiles(app, ...files)),
      );
    }

    const states = await listFaultedStates(snapshot, mode, (app) =>
      importWholeArchive(app, [DAISY, TULIP]),
    );

    expect(states.at(-1)).toEqual(wholeStates.at(-1));
    for (const state of states) expect(wholeStates).toContainEqual(state);
  });
});
