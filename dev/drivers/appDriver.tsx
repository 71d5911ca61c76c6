import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '../../apps/mobile/src/App';
import type { IncomingFile } from '../../apps/mobile/src/types/services';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { FixtureFile } from '../fixtures/designFixtures';

type Name = string | RegExp;

/** Renders <App> and waits for its first page and its startup cleanup. */
export async function launchApp(services = createFakeServices()): Promise<FakeServices> {
  await render(<App services={services} />);
  await screen.findAllByRole('heading');
  await flushTimers();
  return services;
}

/** Closes the app and launches it on a copy of its storage, which the old instance cannot reach. */
export async function restartApp(services: FakeServices): Promise<FakeServices> {
  const snapshot = services.createSnapshot();
  await screen.unmount();
  return launchApp(createFakeServices(snapshot));
}

/** Lets pending promises and the timers of the next frame run. */
export async function flushTimers(): Promise<void> {
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

export function convertToIncomingFile({ name, bytes }: FixtureFile): IncomingFile {
  return { name, byteSize: bytes.length, readBytes: async () => bytes };
}

/** Waits for the control, then presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function selectMenuItem(name: Name): Promise<void> {
  await pressButton('Menu');
  await pressControl('menuitem', name);
}

export async function enterText(label: Name, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Presses "Open file" in the Library and picks `files`. */
export async function pickFiles(services: FakeServices, ...files: FixtureFile[]): Promise<void> {
  services.pickedFiles = files.map(convertToIncomingFile);
  await pressButton('Open file');
  await flushTimers();
}

/** Imports one file and waits for the Viewer to show it. */
export async function openInViewer(services: FakeServices, file: FixtureFile): Promise<void> {
  await pickFiles(services, file);
  await screen.findByTestId('status-strip');
}

/** Imports one file and returns to the Library. */
export async function addToLibrary(services: FakeServices, file: FixtureFile): Promise<void> {
  await openInViewer(services, file);
  await pressButton('Back');
}

/** Presses a Library row and waits for the Viewer. */
export async function openLibraryRow(displayName: string): Promise<void> {
  await fireEvent.press(await screen.findByText(displayName));
  await screen.findByTestId('status-strip');
}

/** The names in the Library, from the top. */
export function listLibraryNames(): string[] {
  return screen
    .queryAllByTestId('design-card')
    .map((card) => String(card.props.accessibilityLabel).split(', ')[0]);
}

export async function swipeRow(displayName: string, translationX = -200): Promise<void> {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`swipe-${displayName}`), [
      { translationX: 0 },
      { translationX },
      { translationX },
    ]);
  });
  await flushTimers();
}
