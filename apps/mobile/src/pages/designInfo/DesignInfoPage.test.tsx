import { createPatternFromCommands, createThread } from '@tambour/pattern';
import { screen } from '@testing-library/react-native';

import { launchApp, openInViewer, pressButton } from '../../../../../dev/drivers/appDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createDamagedFile, createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { PREVIEW_ONLY_FILE } from '../../../../../dev/fixtures/inspectionFixtures';

async function openInfo(file, services = createFakeServices()) {
  await openInViewer(await launchApp(services), file);
  await pressButton('Info');
}

/** Two stitches for each thread. */
function createThreadFile(threads) {
  const commands = threads.flatMap((_, index) => [
    'colorChange',
    [0, 10 * index],
    [50, 10 * index],
  ]);
  return createDesignFile('threads.pes', createPatternFromCommands(commands.slice(1), threads));
}

describe('summary', () => {
  it('shows the size, format and file size', async () => {
    await openInfo(createDesignFile('rose.dst'));

    expect(screen.getByText('40.0 × 30.0 mm')).toBeOnTheScreen();
    expect(screen.getByText(/^Tajima DST · 8\d\d bytes$/)).toBeOnTheScreen();
  });

  it('shows the counts', async () => {
    // Literal EXP records, because a writer adds positioning jumps.
    const stitches = [10, 0, 0, 10];
    const jump = [0x80, 0x04, 20, 0];
    const trim = [0x80, 0x80, 0x07, 0x00];
    const colorChange = [0x80, 0x01, 0, 0];
    const records = [
      jump,
      stitches,
      trim,
      jump,
      jump,
      stitches,
      colorChange,
      stitches,
      colorChange,
      stitches,
    ];
    await openInfo({ name: 'rose.exp', bytes: Uint8Array.from(records.flat()) });

    for (const figure of ['Stitches: 8', 'Jumps: 3', 'Trim: 1', 'Color changes: 2']) {
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    }
  });

  // Four nested squares: 2,000 mm sewn in 404 stitches, with three trims and three color changes.
  const LARGE_FILE = createDesignFile('large.pes', {
    widthMm: 200,
    heightMm: 200,
    threadHexes: ['#FF0000', '#0000FF', '#00FF00', '#000000'],
  });

  it('estimates the time and both threads', async () => {
    await openInfo(LARGE_FILE);

    for (const figure of ['Sewing time: ≈ 4 min', 'Top thread: ≈ 3 m', 'Bobbin thread: ≈ 2 m']) {
      expect(screen.getByLabelText(figure)).toBeOnTheScreen();
    }
  });

  it('uses inches and yards when the units are inches', async () => {
    await openInfo(LARGE_FILE, Object.assign(createFakeServices(), { regionCode: 'US' }));

    expect(screen.getByText('7.87 × 7.87 in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Top thread: ≈ 3 yd')).toBeOnTheScreen();
  });

  it('lists only the header fields that the file has', async () => {
    await openInfo(
      createDesignFile('rose.pes', { metadata: { name: 'Rose', author: '<b>A</b>' } }),
    );

    expect(screen.getByLabelText('Design name: Rose')).toBeOnTheScreen();
    expect(screen.getByLabelText('Author: <b>A</b>')).toBeOnTheScreen();
    expect(screen.queryByText('Comments')).toBeNull();
  });

  it('says that the figures of a damaged file are partial', async () => {
    await openInfo(createDamagedFile('cut.dst'));

    expect(
      screen.getByText('These figures cover only the stitches that could be read.'),
    ).toBeOnTheScreen();
  });

  it('shows only the declared values of a preview-only file', async () => {
    await openInfo(PREVIEW_ONLY_FILE);

    expect(screen.getByLabelText('Stitches (includes jumps): 120')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^(Jumps|Trims|Sewing time|Top thread|Check the stitches)$/),
    ).toBeNull();
  });
});

describe('threads', () => {
  it("shows the file's brand, code, name, hex and stitch count", async () => {
    await openInfo(
      createThreadFile([
        createThread('#F5EEDE', { brand: 'Isacord', code: '0870', name: 'Muslin' }),
      ]),
    );

    expect(
      screen.getByLabelText('Step 1, 0870 Muslin, #F5EEDE · Isacord, 2 stitches'),
    ).toBeOnTheScreen();
  });

  it('marks the colors of a DST as assumed', async () => {
    await openInfo(createDesignFile('rose.dst'));

    expect(screen.getByText('Assumed color')).toBeOnTheScreen();
  });

  it('labels a stop', async () => {
    await openInfo(createThreadFile([createThread('#FF0000'), createThread('#FF0000')]));

    expect(screen.getByLabelText(/^Step 2,/)).toHaveTextContent(/Stop, same thread/);
  });

  it('labels an appliqué step', async () => {
    const positionStep = createThread('#FF0000', { machineFunction: 'appliquePosition' });
    await openInfo(createThreadFile([positionStep, createThread('#0000FF')]));

    expect(screen.getByLabelText(/^Step 1,/)).toHaveTextContent(/Appliqué position/);
  });

  it('mounts only the first rows of 100 threads', async () => {
    const threads = Array.from({ length: 100 }, (_, index) =>
      createThread(index % 2 ? '#FF0000' : '#0000FF'),
    );
    await openInfo(createThreadFile(threads));

    expect(screen.getByLabelText('Color changes: 99')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Step 1,/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Step 100,/)).toBeNull();
  });

  it('opens Recolor for the pressed thread', async () => {
    await openInfo(createThreadFile([createThread('#FF0000'), createThread('#0000FF')]));

    await pressButton(/^Step 2,/);

    expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  });
});
