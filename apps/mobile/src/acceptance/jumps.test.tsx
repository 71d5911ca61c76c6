import { screen } from '@testing-library/react-native';

import { launchApp, openInViewer, pressControl } from '../../../../dev/drivers/appDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

// The canvas is a plain View under Jest; the e2e canvas flows assert the lines' pixels.
it('acceptance 5: turning jumps off keeps the stitch count in the status strip', async () => {
  const services = await launchApp();
  await openInViewer(
    services,
    createDesignFile('rose.pes', { threadHexes: ['#FF0000', '#0000FF'] }),
  );
  await pressControl('switch', 'Jumps');
  expect(screen.getByRole('switch', { name: 'Jumps' })).toBeChecked();
  expect(screen.getByTestId('status-strip')).toHaveTextContent(/202 stitches/);

  await pressControl('switch', 'Jumps');

  expect(screen.getByRole('switch', { name: 'Jumps' })).not.toBeChecked();
  expect(screen.getByTestId('status-strip')).toHaveTextContent(/202 stitches/);
});
