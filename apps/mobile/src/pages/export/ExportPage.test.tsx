import { createPatternFromCommands, createThread } from '@tambour/pattern';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  enterText,
  flushTimers,
  pressButton,
  pressControl,
  restartApp,
  selectMenuItem,
} from '../../../../../dev/drivers/appDriver';
import {
  launchExportPage,
  readOutputPattern,
  runExportAction,
  selectFormat,
} from '../../../../../dev/drivers/exportDriver';
import { createDamagedFile, createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { PREVIEW_ONLY_FILE } from '../../../../../dev/fixtures/inspectionFixtures';

const ROSE = createDesignFile('rose.vp3');

afterEach(() => jest.restoreAllMocks());

describe('format', () => {
  it('lists the uncommon formats after "More formats"', async () => {
    await launchExportPage(ROSE);
    expect(screen.getAllByRole('radio')).toHaveLength(6);

    await pressButton('More formats');

    expect(screen.getAllByRole('radio')).toHaveLength(9);
  });

  it("preselects the machine's format and shows its note", async () => {
    await launchExportPage(ROSE);

    await pressButton(/My machine/);
    await pressControl('radio', /^Janome/);
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: /^JEF/ })).toBeChecked();
    expect(screen.getByText(/folder named EMB or Embf/)).toBeOnTheScreen();
  });

  it('offers DST for a JEF above 200 × 200 mm', async () => {
    await launchExportPage(createDesignFile('banner.vp3', { widthMm: 210 }));
    await selectFormat('JEF');

    await pressButton('Use DST');

    expect(screen.getByRole('radio', { name: /^DST/ })).toBeChecked();
  });

  it("refuses a design beyond the format's limit, and names the limit", async () => {
    await launchExportPage(createDesignFile('banner.vp3', { widthMm: 420 }));

    await selectFormat('PES');

    expect(await screen.findByText(/PES holds up to 409 mm a side/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export PES' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save to folder or USB drive' })).toBeDisabled();
  });
});

describe('content', () => {
  it("shares the original bytes for the source's own format", async () => {
    const services = await launchExportPage(ROSE);

    await runExportAction('Export VP3');

    expect(services.sharedFiles).toEqual([
      { fileName: 'rose.vp3', bytes: ROSE.bytes, mimeType: 'application/octet-stream' },
    ]);
  });

  it('uses the typed name, reduced to characters that machines accept', async () => {
    const services = await launchExportPage(ROSE);

    await enterText('File name', 'Käthe / rose');
    expect(screen.getByText(/this will be Kathe_rose\.vp3/)).toBeOnTheScreen();
    await runExportAction('Export VP3');

    expect(services.sharedFiles[0].fileName).toBe('Kathe_rose.vp3');
  });

  it('exports a damaged design only as incomplete, as a whole file named -partial', async () => {
    const services = await launchExportPage(createDamagedFile('rose.dst'));
    expect(screen.queryByRole('button', { name: 'Export DST' })).toBeNull();

    await runExportAction('Export incomplete design');

    expect(services.sharedFiles[0].fileName).toBe('rose-partial.dst');
    expect(readOutputPattern(services.sharedFiles[0]).stitchCount).toBeLessThan(101);
  });

  it('shares nothing when the read-back check fails', async () => {
    const singlePoint = createPatternFromCommands([[0, 0]], [createThread('#FF0000')]);
    const services = await launchExportPage(createDesignFile('dot.vp3', singlePoint));
    await selectFormat('EXP');

    await runExportAction('Export EXP');

    expect(await screen.findByText(/nothing was exported/)).toBeOnTheScreen();
    expect(services.sharedFiles).toEqual([]);
  });
});

describe('Send original file', () => {
  it('shares the source whatever format is selected', async () => {
    const services = await launchExportPage(ROSE);
    await selectFormat('DST');

    await runExportAction('Send original file');

    expect(services.sharedFiles).toMatchObject([{ fileName: 'rose.vp3', bytes: ROSE.bytes }]);
  });

  it('is the only action for a preview-only design', async () => {
    const services = await launchExportPage(PREVIEW_ONLY_FILE);
    expect(screen.queryByRole('radio')).toBeNull();

    await runExportAction('Send original file');

    expect(services.sharedFiles[0].fileName).toBe('rose.emb');
    expect([...services.sharedFiles[0].bytes]).toEqual([...PREVIEW_ONLY_FILE.bytes]);
  });

  it('says so when the stored copy is lost', async () => {
    const services = await launchExportPage(ROSE);
    services.documents.deleteDirectory('sources');

    await runExportAction('Send original file');

    expect(await screen.findByText(/Open the file again to restore it/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  it('opens one share sheet for a double tap', async () => {
    const services = await launchExportPage(ROSE);
    let closeSheet;
    services.shareFile = jest.fn(() => new Promise((resolve) => (closeSheet = resolve)));
    const button = screen.getByRole('button', { name: 'Export VP3' });

    await fireEvent.press(button);
    await fireEvent.press(button);
    await flushTimers();

    expect(button).toBeBusy();
    await act(async () => closeSheet());
    expect(services.shareFile).toHaveBeenCalledTimes(1);
  });

  it('opens no share sheet after the user has left and deleted the design', async () => {
    const services = await launchExportPage(ROSE);
    services.shareFile = jest.fn();
    let finishWrite;
    services.temporaryFiles.writeFile = () => new Promise((resolve) => (finishWrite = resolve));
    await pressButton('Export VP3');
    await flushTimers();

    await pressButton('Back');
    await selectMenuItem('Delete');
    await act(async () => finishWrite());

    expect(services.shareFile).not.toHaveBeenCalled();
  });

  it('says so when the temporary file cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const services = await launchExportPage(ROSE);
    services.temporaryFiles.writeFile = () => Promise.reject(new Error('ENOSPC'));

    await runExportAction('Export VP3');

    expect(await screen.findByText(/Couldn't export the design/)).toBeOnTheScreen();
  });

  it('removes the temporary file at the next start', async () => {
    const services = await launchExportPage(ROSE);
    await runExportAction('Export VP3');
    expect(services.temporaryFiles.files.size).toBe(1);

    const restartedServices = await restartApp(services);

    expect(restartedServices.temporaryFiles.files.size).toBe(0);
  });
});
