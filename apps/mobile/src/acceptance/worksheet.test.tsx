import { screen } from '@testing-library/react-native';

import {
  flushTimers,
  launchApp,
  openInViewer,
  pressButton,
} from '../../../../dev/drivers/appDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';
import { extractBodyText, extractRowTexts } from '../../../../dev/fixtures/printoutFixtures';

it('acceptance 9: the PDF has the picture, dimensions, stitch count and one row per thread', async () => {
  const services = await launchApp();
  const threadHexes = ['#FF0000', '#00AA00', '#0000FF'];
  await openInViewer(services, createDesignFile('rose.pes', { threadHexes }));

  await pressButton('Worksheet');
  await screen.findByText('A4 · 1 page', {}, { timeout: 20_000 });
  await pressButton('Share PDF');
  await flushTimers();

  const [{ fileName, mimeType, bytes }] = services.sharedFiles;
  const html = new TextDecoder().decode(bytes);
  expect([fileName, mimeType]).toEqual(['rose.pdf', 'application/pdf']);
  expect(html).toMatch(/<img [^>]*src="data:image\/jpeg;base64,\/9j\//);
  expect(extractBodyText(html)).toContain('Size 40.0 × 30.0 mm Stitches 303');
  expect(extractRowTexts(html)).toEqual(['1 #FF0000 101', '2 #00AA00 101', '3 #0000FF 101']);
});
