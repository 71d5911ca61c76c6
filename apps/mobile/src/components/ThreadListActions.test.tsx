import { screen } from '@testing-library/react-native';

import {
  enterText,
  flushTimers,
  pressButton,
  pressControl,
} from '../../../../dev/drivers/appDriver';
import {
  findMatches,
  launchOnPage,
  listStepLabels,
  pressIsacordThread,
} from '../../../../dev/drivers/threadDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

const ROSE = createDesignFile('rose.pes', { threadHexes: ['#FF0000', '#000000', '#FF0000'] });

it('shares one line per spool, marking those not in My threads', async () => {
  const services = await launchOnPage('Match Colors', ROSE);
  await findMatches('Isacord Polyester');
  await pressButton('Save matches');
  await pressControl('radio', 'My threads');
  await pressButton('Add my threads');
  await pressIsacordThread('checkbox', '0020');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('Info');

  await pressButton('Share thread list');
  await flushTimers();

  expect(services.sharedTexts[0].split('\n')).toEqual([
    'Threads for rose.pes',
    '',
    'Isacord Polyester 1703 Poppy (steps 1, 3) — not in My threads',
    'Isacord Polyester 0020 Black (step 2)',
  ]);
});

it('offers no reset without a recolor', async () => {
  await launchOnPage('Info', ROSE);

  expect(screen.getByRole('button', { name: 'Share thread list' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Reset to file colors' })).toBeNull();
});

it('resets to the file colors, and Undo restores the recolors', async () => {
  await launchOnPage('Info', ROSE);
  await pressButton(/^Step 1,/);
  await enterText('Custom color', '#0000FF');
  await pressButton('Save colors');

  await pressButton('Reset to file colors');
  expect(listStepLabels()[0]).toMatch(/^Step 1, #FF0000/);

  await pressButton('Undo');
  expect(listStepLabels()[0]).toMatch(/^Step 1, #0000FF/);
});
