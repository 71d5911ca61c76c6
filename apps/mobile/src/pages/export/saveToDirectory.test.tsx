import { screen } from '@testing-library/react-native';

import { launchExportPage, runExportAction } from '../../../../../dev/drivers/exportDriver';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';

const SAVE_LABEL = 'Save to folder or USB drive';
const ROSE = createDesignFile('rose.dst');
const EXISTING_BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

async function startConflictingSave() {
  const services = await launchExportPage(ROSE);
  services.outputDirectory.set('ROSE.DST', EXISTING_BYTES);
  await runExportAction(SAVE_LABEL);
  return services;
}

it('writes the file and confirms it', async () => {
  const services = await launchExportPage(ROSE);

  await runExportAction(SAVE_LABEL);

  expect([...services.outputDirectory]).toEqual([['rose.dst', ROSE.bytes]]);
  expect(await screen.findByText('Saved rose.dst.')).toBeOnTheScreen();
});

it('shows no message when the picker is canceled', async () => {
  const services = await launchExportPage(ROSE);
  services.pickDirectory = jest.fn(async () => null);

  await runExportAction(SAVE_LABEL);

  expect(services.pickDirectory).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Couldn't|Saved/)).toBeNull();
});

it('says so when the write fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await launchExportPage(ROSE);
  services.pickDirectory = async () => ({
    listFileNames: () => [],
    writeFile: () => Promise.reject(new Error('ENOSPC')),
  });

  await runExportAction(SAVE_LABEL);

  expect(await screen.findByText(/Check that the drive is plugged in/)).toBeOnTheScreen();
});

describe('when the name exists in another letter case', () => {
  it('Cancel leaves the directory unchanged', async () => {
    const services = await startConflictingSave();

    await runExportAction('Cancel');

    expect([...services.outputDirectory]).toEqual([['ROSE.DST', EXISTING_BYTES]]);
  });

  it('Replace overwrites that file', async () => {
    const services = await startConflictingSave();

    await runExportAction('Replace');

    expect([...services.outputDirectory]).toEqual([['ROSE.DST', ROSE.bytes]]);
  });

  it('Keep both writes a numbered file', async () => {
    const services = await startConflictingSave();

    await runExportAction('Keep both');

    expect([...services.outputDirectory]).toEqual([
      ['ROSE.DST', EXISTING_BYTES],
      ['rose_2.dst', ROSE.bytes],
    ]);
  });
});
