import { readDesign } from '@tambour/formats';
import type { StitchPattern } from '@tambour/pattern';
import { screen } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
  type OutputFile,
} from '../fakes/createFakeServices';
import type { FixtureFile } from '../fixtures/designFixtures';
import { flushTimers, launchApp, openInViewer, pressButton, pressControl } from './appDriver';

/** Presses Export in the Viewer and waits for the page. */
export async function openExportPage(): Promise<void> {
  await pressButton('Export');
  await screen.findByRole('button', { name: 'Send original file' });
  await flushTimers();
}

/** Launches the app and opens the Export page for `file`. */
export async function launchExportPage(
  file: FixtureFile,
  services = createFakeServices(),
): Promise<FakeServices> {
  await openInViewer(await launchApp(services), file);
  await openExportPage();
  return services;
}

export async function selectFormat(label: string): Promise<void> {
  await pressControl('radio', new RegExp(`^${label},`));
}

/** Presses a button of the Export page and waits until no action is running. */
export async function runExportAction(name: string | RegExp): Promise<void> {
  await pressButton(name);
  do await flushTimers();
  while (screen.queryByRole('button', { busy: true }));
}

export function readOutputPattern({ fileName, bytes }: OutputFile): StitchPattern {
  const result = readDesign(bytes, fileName);
  if (result.outcome !== 'design') throw new Error(`${fileName} opened as ${result.outcome}.`);
  return result.pattern;
}
