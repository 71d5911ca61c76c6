import { enterText, pressButton, pressControl, selectMenuItem } from './appDriver';

/** Matches the row of the hoop with this label, in any hoop list. */
export function getHoopRowName(hoopLabel: string): RegExp {
  return new RegExp(`^${hoopLabel},`);
}

/** From the Viewer: chooses a hoop in the sheet and closes the sheet. */
export async function chooseHoop(hoopLabel: string): Promise<void> {
  await pressButton('Hoop');
  await pressControl('radio', getHoopRowName(hoopLabel));
  await pressButton('Done');
}

/** From the Library. */
export async function openOwnedHoops(): Promise<void> {
  await selectMenuItem('Settings');
  await pressButton(/^My hoops/);
}

/** From the Library, and back to it. */
export async function markHoopsOwned(...hoopLabels: string[]): Promise<void> {
  await openOwnedHoops();
  for (const hoopLabel of hoopLabels) await pressControl('checkbox', getHoopRowName(hoopLabel));
  await returnToLibrary();
}

/** From My hoops or another page that Settings opens. */
export async function returnToLibrary(): Promise<void> {
  await pressButton('Back');
  await pressButton('Back');
}

/** From My hoops: opens the form and fills it in, without saving. */
export async function enterCustomHoop(label: string, width: string, height: string): Promise<void> {
  await pressButton('Add a custom hoop');
  await enterText('Name', label);
  await enterText('Width', width);
  await enterText('Height', height);
}
