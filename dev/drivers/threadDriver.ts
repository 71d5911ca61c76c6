import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import type { FixtureFile } from '../fixtures/designFixtures';
import { enterText, launchApp, openInViewer, pressButton, pressControl } from './appDriver';

export const THREAD_SEARCH_LABEL = 'Search code, name or brand';

/** Launches the app, imports `file` and presses a button of the Viewer's toolbar. */
export async function launchOnPage(
  buttonName: 'Info' | 'Match Colors',
  file: FixtureFile,
): Promise<FakeServices> {
  const services = await launchApp();
  await openInViewer(services, file);
  await pressButton(buttonName);
  return services;
}

/** In Match Colors, adds a chart through the picker. */
export async function addChart(chartName: string): Promise<void> {
  await pressButton(/^(Choose|Add) charts$/);
  await enterText('Search brands', chartName);
  await pressControl('checkbox', new RegExp(`^${chartName},`));
  await pressButton(/^Use \d+ charts?$/);
}

export async function findMatches(chartName: string): Promise<void> {
  await addChart(chartName);
  await pressButton('Find matches');
}

/** In the recolor page or My threads, searches for an Isacord thread and presses its row. */
export async function pressIsacordThread(role: 'radio' | 'checkbox', code: string): Promise<void> {
  await enterText(THREAD_SEARCH_LABEL, `isacord ${code}`);
  await pressControl(role, new RegExp(`^${code} .*, Isacord Polyester$`));
}

/** The spoken labels of the thread rows in Match Colors or Design Info. */
export function listStepLabels(): string[] {
  return screen
    .getAllByLabelText(/^Step \d+, /)
    .map(({ props }) => String(props['aria-label'] ?? props.accessibilityLabel));
}

/** The thread name of each row in `listStepLabels`. */
export function listStepTitles(): string[] {
  return listStepLabels().map((label) => label.split(', ')[1]);
}
