import { screen } from '@testing-library/react-native';

import {
  flushTimers,
  launchApp,
  openInViewer,
  pressButton,
  pressControl,
} from '../../../../../dev/drivers/appDriver';
import { chooseHoop } from '../../../../../dev/drivers/hoopDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createDamagedFile, createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { buildEmb } from '../../../../../dev/fixtures/formats/buildEmb';
import { createEmbFile } from '../../../../../dev/fixtures/previewOnlyFixtures';
import { extractBodyText, extractRowTexts } from '../../../../../dev/fixtures/printoutFixtures';

const PREPARATION_TIMEOUT = { timeout: 10_000 };

async function findPreviewHtml(documentName = 'worksheet') {
  const label = `Preview of the ${documentName}`;
  return (await screen.findByLabelText(label, {}, PREPARATION_TIMEOUT)).props.html;
}

async function openWorksheet(file = createDesignFile('rose.pes'), services = createFakeServices()) {
  await launchApp(services);
  await openInViewer(services, file);
  await pressButton('Worksheet');
  const html = await findPreviewHtml();
  return { services, html, text: extractBodyText(html) };
}

async function openWorksheetWithHoop(file, hoopLabel) {
  await openInViewer(await launchApp(), file);
  await chooseHoop(hoopLabel);
  await pressButton('Worksheet');
  return extractBodyText(await findPreviewHtml());
}

async function pressButtonAndFlush(name) {
  await pressButton(name);
  await flushTimers();
}

const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => undefined);

afterEach(() => jest.restoreAllMocks());

describe('the worksheet', () => {
  it('prints the HTML that it previews', async () => {
    const { services, html } = await openWorksheet();
    await pressButtonAndFlush('Print');
    expect(new TextDecoder().decode(services.printedFiles[0].bytes) === html).toBe(true);
  });

  it('creates one PDF for both Print and Share PDF', async () => {
    const { services } = await openWorksheet();
    const createPdf = jest.spyOn(services.printer, 'createPdf');
    await pressButtonAndFlush('Print');
    await pressButtonAndFlush('Share PDF');
    expect(createPdf).toHaveBeenCalledTimes(1);
    expect([services.printedFiles.length, services.sharedFiles.length]).toEqual([1, 1]);
  });

  it('uses the units and paper size of the settings', async () => {
    const usServices = Object.assign(createFakeServices(), { regionCode: 'US' });
    const createPdf = jest.spyOn(usServices.printer, 'createPdf');
    const { text } = await openWorksheet(undefined, usServices);
    await pressButtonAndFlush('Print');
    expect(text).toContain('1.57 × 1.18 in');
    expect(screen.getByText('Letter · 1 page')).toBeOnTheScreen();
    expect(createPdf.mock.calls[0][1]).toEqual({ width: 612, height: 792 });
  });

  it('says by how much the design exceeds its hoop', async () => {
    const file = createDesignFile('rose.pes', { widthMm: 110, heightMm: 110 });
    expect(await openWorksheetWithHoop(file, '4 × 4 in')).toContain(
      '4 × 4 in, exceeds by 10 × 10 mm',
    );
  });

  it('warns about a damaged file and does not confirm its fit', async () => {
    expect(await openWorksheetWithHoop(createDamagedFile('cut.dst'), '4 × 4 in')).toMatch(
      /File may be damaged\..*fit can&#39;t be confirmed/,
    );
  });

  it('marks assumed colors as guesses', async () => {
    const { html, text } = await openWorksheet(createDesignFile('rose.dst'));
    expect(extractRowTexts(html)).toEqual(['1 Assumed color 101']);
    expect(text).toContain('Assumed colors are guesses');
  });

  it('has no estimates for a preview-only design', async () => {
    const { text } = await openWorksheet(createEmbFile('rose.emb'));
    expect(text).toContain('Stitches 120 includes jumps');
    expect(text).not.toContain('≈');
  });
});

describe('Actual size', () => {
  it('shares a PDF that does not pass through the print engine', async () => {
    const { services } = await openWorksheet();
    await pressControl('radio', 'Actual size');
    await findPreviewHtml('template');
    await pressButtonAndFlush('Share PDF');
    const [{ fileName, bytes }] = services.sharedFiles;
    expect(fileName).toBe('rose actual size.pdf');
    expect(new TextDecoder().decode(bytes.subarray(0, 4))).toBe('%PDF');
  });

  it('counts the pages of a tiled design', async () => {
    await openWorksheet(createDesignFile('rose.pes', { widthMm: 300, heightMm: 100 }));
    await pressControl('radio', 'Actual size');
    await findPreviewHtml('template');
    expect(screen.getByText('A4 · 2 pages')).toBeOnTheScreen();
  });

  it.each([
    [createEmbFile('rose.emb'), /keeps its stitches in a protected format/],
    [createDesignFile('wall.exp', { widthMm: 1900, heightMm: 1900 }), /more than 60 pages/],
  ])('is disabled with the reason (%#)', async (file, expectedReason) => {
    await openWorksheet(file);
    expect(screen.getByRole('radio', { name: 'Actual size' })).toBeDisabled();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it('leaves out an embedded picture that cannot be decoded', async () => {
    silenceWarnings();
    const { text } = await openWorksheet({ name: 'rose.emb', bytes: buildEmb() });
    expect(text).toContain('This file has no picture to show.');
  });

  it('still shares the PDF after printing failed', async () => {
    const { services } = await openWorksheet();
    silenceWarnings();
    services.printer.printPdf = () => Promise.reject(new Error('No print service.'));
    await pressButtonAndFlush('Print');
    expect(screen.getByText(/^Couldn't print\./)).toBeOnTheScreen();
    await pressButtonAndFlush('Share PDF');
    expect(services.sharedFiles).toHaveLength(1);
  });

  it('creates the PDF again after an attempt failed', async () => {
    const { services } = await openWorksheet();
    silenceWarnings();
    jest.spyOn(services.printer, 'createPdf').mockRejectedValueOnce(new Error('Disk full.'));
    await pressButtonAndFlush('Share PDF');
    expect(screen.getByText(/^Couldn't share the PDF\./)).toBeOnTheScreen();
    await pressButtonAndFlush('Share PDF');
    expect(services.sharedFiles).toHaveLength(1);
  });

  it('offers to try again when the worksheet cannot be prepared', async () => {
    const services = await launchApp();
    await openInViewer(services, createDesignFile('rose.pes'));
    silenceWarnings();
    jest.spyOn(services, 'readAsset').mockRejectedValueOnce(new Error('Out of memory.'));
    await pressButton('Worksheet');
    await screen.findByText("Couldn't prepare the worksheet");
    expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();

    await pressButton('Try again');
    expect(await findPreviewHtml()).toContain('rose.pes');
  });
});
