import {
  launchApp,
  openInViewer,
  openLibraryRow,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../dev/drivers/appDriver';
import { getCanvasFabricHex } from '../../../../dev/drivers/canvasDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

// e2e/flows/fabric.spec.ts checks the pixels of the canvas and the thumbnail.
it('acceptance 10: choosing Denim changes the background, and the choice survives a restart', async () => {
  const services = await launchApp();
  await openInViewer(services, createDesignFile('rose.pes'));
  expect(getCanvasFabricHex()).toBe('#F1E8D4');

  await pressButton('Fabric');
  await pressControl('radio', 'Denim');
  await pressButton('Done');
  expect(getCanvasFabricHex()).toBe('#34496B');

  await restartApp(services);
  await openLibraryRow('rose.pes');
  expect(getCanvasFabricHex()).toBe('#34496B');
});
