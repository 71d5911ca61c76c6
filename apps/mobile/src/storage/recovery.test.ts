import {
  getDesigns,
  importFiles,
  listStoredPaths,
  restartHeadlessApp,
  startHeadlessApp,
} from '../../../../dev/drivers/storeDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';
import { getSourcePath, getStitchCachePath } from './storagePaths';
import { listThreads, replaceThreads } from './threadRepository';

const ROSE = createDesignFile('rose.pes');

async function startWithRose() {
  const app = await startHeadlessApp();
  await importFiles(app, ROSE);
  const [design] = getDesigns(app);
  return { app, design, files: app.services.documents.files };
}

const loadContent = (app) => app.stores.library.getState().loadContent(getDesigns(app)[0]);

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

describe('the stitch cache', () => {
  it('is read instead of the source', async () => {
    const { app, design } = await startWithRose();
    const readFile = jest.spyOn(app.services.documents, 'readFile');

    await loadContent(app);

    expect(readFile.mock.calls).toEqual([[getStitchCachePath(design.id)]]);
  });

  it.each([
    ['missing', (files, path) => files.delete(path)],
    ['corrupt', (files, path) => files.set(path, files.get(path).with(40, 0xff))],
    ['truncated', (files, path) => files.set(path, files.get(path).slice(0, 100))],
  ])('is rebuilt when it is %s', async (_name, damageFile) => {
    const { app, design, files } = await startWithRose();
    const path = getStitchCachePath(design.id);
    const expectedBytes = files.get(path);
    damageFile(files, path);

    const content = await loadContent(app);

    expect(content.pattern.stitchCount).toBe(101);
    expect(files.get(path)).toEqual(expectedBytes);
  });

  it("updates each thread's stitch count when it is rebuilt, and keeps the recolor", async () => {
    const { app, design, files } = await startWithRose();
    const { database } = app.services;
    const override = { hex: '#0000FF', chartThread: null };
    const [thread] = listThreads(database, design.id);
    replaceThreads(database, design.id, [{ ...thread, stitchCount: 99, override }]);
    files.delete(getStitchCachePath(design.id));

    await loadContent(app);

    expect(listThreads(database, design.id)).toMatchObject([{ stitchCount: 101, override }]);
  });

  it('is not needed to view a design when the storage is full', async () => {
    const { app, design, files } = await startWithRose();
    files.delete(getStitchCachePath(design.id));
    app.services.documents.writeFile = () => Promise.reject(new Error('ENOSPC'));

    expect((await loadContent(app)).pattern.stitchCount).toBe(101);
  });
});

describe('the source copy', () => {
  it('marks the design as failed at startup when it is missing', async () => {
    const { app, design, files } = await startWithRose();
    files.delete(getSourcePath(design.id));

    expect(getDesigns(await restartHeadlessApp(app))[0].parseState).toBe('failed');
  });

  it('is never parsed when it no longer matches its hash', async () => {
    const { app, design, files } = await startWithRose();
    files.delete(getStitchCachePath(design.id));
    files.set(getSourcePath(design.id), createDesignFile('other.pes', { widthMm: 90 }).bytes);

    expect(await loadContent(app)).toBeNull();
    expect(getDesigns(app)[0].parseState).toBe('failed');
  });

  it('is restored, with the saved values, by opening the file again', async () => {
    const { app, design, files } = await startWithRose();
    app.stores.library.getState().updateDesign(design.id, { displayName: 'Rosa' });
    files.delete(getSourcePath(design.id));
    const restartedApp = await restartHeadlessApp(app);

    await importFiles(restartedApp, ROSE);

    expect(getDesigns(restartedApp)).toMatchObject([{ displayName: 'Rosa', parseState: 'parsed' }]);
    expect(await loadContent(restartedApp)).not.toBeNull();
  });

  it('clears the failed state when a later read succeeds', async () => {
    const { app } = await startWithRose();
    const readFile = jest
      .spyOn(app.services.documents, 'readFile')
      .mockRejectedValue(new Error('EIO'));
    await loadContent(app);
    expect(getDesigns(app)[0].parseState).toBe('failed');
    readFile.mockRestore();

    await loadContent(app);

    expect(getDesigns(app)[0].parseState).toBe('parsed');
  });
});

describe('startup', () => {
  it('deletes orphan files and keeps the referenced ones', async () => {
    const { app, files } = await startWithRose();
    const expectedPaths = listStoredPaths(app);
    for (const path of ['sources/orphan', 'stitches/orphan', 'thumbnails/orphan.png'])
      files.set(path, Uint8Array.of(1));

    expect(listStoredPaths(await restartHeadlessApp(app))).toEqual(expectedPaths);
  });

  it('deletes the files that were written for sharing', async () => {
    const { services } = await startHeadlessApp({
      temporaryFiles: [['outgoing/1/rose.dst', Uint8Array.of(1)]],
    });

    expect(services.temporaryFiles.files.size).toBe(0);
  });
});
