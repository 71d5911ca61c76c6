import {
  getDesigns,
  importFiles,
  listStoredPaths,
  startHeadlessApp,
} from '../../../../dev/drivers/storeDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

const ROSE = createDesignFile('rose.pes');
const TULIP = createDesignFile('tulip.pes', { widthMm: 60 });

async function startWithDesigns(...files) {
  const app = await startHeadlessApp();
  await importFiles(app, ...files);
  jest.useFakeTimers();
  return { app, library: app.stores.library.getState(), design: getDesigns(app)[0] };
}

afterEach(() => jest.useRealTimers());

it('stores one design when the same file is imported twice at once', async () => {
  const app = await startHeadlessApp();

  await Promise.all([importFiles(app, ROSE), importFiles(app, ROSE)]);

  expect(getDesigns(app)).toHaveLength(1);
  expect(listStoredPaths(app)).toHaveLength(2);
});

it('removes the files of a deleted design when Undo expires', async () => {
  const { app, library, design } = await startWithDesigns(ROSE);

  library.deleteDesign(design.id);
  await jest.advanceTimersByTimeAsync(5000);
  expect(listStoredPaths(app)).toHaveLength(2);

  await jest.runAllTimersAsync();
  expect(listStoredPaths(app)).toEqual([]);
});

it('keeps a design, with its name, that is imported again during Undo', async () => {
  const { app, library, design } = await startWithDesigns(ROSE);
  library.updateDesign(design.id, { displayName: 'Rosa' });
  library.deleteDesign(design.id);

  await Promise.all([importFiles(app, ROSE), jest.runAllTimersAsync()]);

  expect(getDesigns(app)).toMatchObject([{ displayName: 'Rosa' }]);
  expect(listStoredPaths(app)).toHaveLength(2);
});

it('gives a second deletion its own full Undo period', async () => {
  const { app, library, design } = await startWithDesigns(ROSE);
  library.deleteDesign(design.id);
  await jest.advanceTimersByTimeAsync(4000);
  library.restoreDesign(design.id);
  library.deleteDesign(design.id);

  await jest.advanceTimersByTimeAsync(4000);
  library.restoreDesign(design.id);

  expect(getDesigns(app)).toHaveLength(1);
});

it('leaves no file when a design is deleted while its thumbnail renders', async () => {
  const { app, library, design } = await startWithDesigns(ROSE);
  let finishRender;
  const renderPng = jest
    .spyOn(app.stores.renderer, 'renderPng')
    .mockReturnValue(new Promise((resolve) => (finishRender = resolve)));
  app.stores.thumbnailQueue.requestThumbnail({
    designId: design.id,
    corruptPath: null,
    signal: new AbortController().signal,
  });
  await jest.runAllTimersAsync();
  expect(renderPng).toHaveBeenCalled();

  library.deleteDesign(design.id);
  await jest.runAllTimersAsync();
  finishRender(Uint8Array.of(1));
  await jest.runAllTimersAsync();

  expect(listStoredPaths(app)).toEqual([]);
});

it('opens nothing when the Viewer is left before the design has loaded', async () => {
  const { app, design } = await startWithDesigns(ROSE);
  const { loadDesign, closeDesign } = app.stores.openDesign.getState();

  const loading = loadDesign(design);
  closeDesign();
  await loading;

  expect(app.stores.openDesign.getState().openDesign).toBeNull();
});

it('opens the later of two designs that load at once', async () => {
  const { app } = await startWithDesigns(ROSE, TULIP);
  const [tulip, rose] = getDesigns(app);
  const { loadDesign } = app.stores.openDesign.getState();

  await Promise.all([loadDesign(tulip), loadDesign(rose)]);

  expect(app.stores.openDesign.getState().openDesign.design.fileName).toBe('rose.pes');
});
