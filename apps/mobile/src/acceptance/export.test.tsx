import { screen } from '@testing-library/react-native';

import { openInViewer, pressButton } from '../../../../dev/drivers/appDriver';
import {
  launchExportPage,
  runExportAction,
  selectFormat,
} from '../../../../dev/drivers/exportDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

const COLORED_PES = createDesignFile('rose.pes', { threadHexes: ['#C2410C', '#3F6212'] });

it('acceptance 8: exporting a colored PES to DST warns that the colors are lost', async () => {
  const services = await launchExportPage(COLORED_PES);

  await selectFormat('DST');

  expect(await screen.findByText("DST files don't store colors")).toBeOnTheScreen();
  expect(services.sharedFiles).toEqual([]);
});

it('acceptance 8: the exported DST opens again with the same stitch count', async () => {
  const services = await launchExportPage(COLORED_PES);
  await selectFormat('DST');
  await runExportAction('Export DST');
  await pressButton('Back');
  await pressButton('Back');

  const [{ fileName, bytes }] = services.sharedFiles;
  await openInViewer(services, { name: fileName, bytes });

  expect(
    screen.getByLabelText('Design preview: rose.dst, 40.0 × 30.0 mm, 202 stitches, 2 threads'),
  ).toBeOnTheScreen();
});
