import { screen } from '@testing-library/react-native';
import { readDesign, writeDesign } from '@tambour/formats';

import {
  openInViewer,
  openLibraryRow,
  pressButton,
  restartApp,
} from '../../../../dev/drivers/appDriver';
import {
  findMatches,
  launchOnPage,
  listStepLabels,
  pressIsacordThread,
} from '../../../../dev/drivers/threadDriver';
import { createDesignFile, createRectanglePattern } from '../../../../dev/fixtures/designFixtures';

const ROSE = createDesignFile('rose.pes', { threadHexes: ['#FF0000', '#0000FF'] });
const SAVED_STEPS = [
  expect.stringMatching(/^Step 1, 1703 Poppy, #FF0000 → Isacord Polyester/),
  expect.stringMatching(/^Step 2, 0020 Black, #000000 · Isacord Polyester/),
];

/** Matches step 1, recolors step 2 and ends in Design Info. */
async function saveMatchAndRecolor() {
  const services = await launchOnPage('Match Colors', ROSE);
  await findMatches('Isacord Polyester');
  await pressButton('Save matches');
  await pressButton('Done');
  await pressButton('Info');
  await pressButton(/^Step 2,/);
  await pressIsacordThread('radio', '0020');
  await pressButton('Save colors');
  await screen.findByText('Design Info');
  return services;
}

it("acceptance 7: #FF0000 gets the chart's closest red, and Design Info shows its brand, code and name", async () => {
  await launchOnPage('Match Colors', createDesignFile('rose.pes'));

  await findMatches('Isacord Polyester');
  await pressButton('Save matches');
  await pressButton('Done');
  await pressButton('Info');

  expect(screen.getByText('1703 Poppy')).toBeOnTheScreen();
  expect(screen.getByText('#FF0000 → Isacord Polyester')).toBeOnTheScreen();
});

it.each([
  ['DMC Six-Strand Cotton', /^Step 1, 606 .*ΔE\s8\.4$/],
  ['Sulky Rayon', /^Step 1, 1246 .*ΔE\s0\.0$/],
  ['Madeira Polyneon', /^Step 1, 1837 .*ΔE\s14\.3, Weak match$/],
  ['Madeira Rayon', /^Step 1, 1378 .*ΔE\s24\.9, Weak match$/],
])('acceptance 7: #FF0000 against %s', async (chartName, expectedLabel) => {
  await launchOnPage('Match Colors', createDesignFile('rose.pes'));

  await findMatches(chartName);

  expect(listStepLabels()).toEqual([expect.stringMatching(expectedLabel)]);
});

it('Design Info flags a saved weak match', async () => {
  await launchOnPage('Match Colors', createDesignFile('rose.pes'));

  await findMatches('Madeira Rayon');
  await pressButton('Save matches');
  await pressButton('Done');
  await pressButton('Info');

  expect(listStepLabels()).toEqual([expect.stringMatching(/^Step 1, 1378 .*, Weak match,/)]);
});

it('a PES in palette colors gets its own codes from Brother Embroidery', async () => {
  const pattern = createRectanglePattern({ threadHexes: ['#0E1F7C', '#FE370F', '#F993BC'] });
  const bytes = writeDesign(pattern, 'pes', { pesVersion: 1 });
  const fileCodes = readDesign(bytes, 'rose.pes').pattern.threads.map(({ code }) => code);
  await launchOnPage('Match Colors', { name: 'rose.pes', bytes });

  await findMatches('Brother Embroidery');

  const matchedCodes = listStepLabels().map((label) => /, (\d+) .*ΔE\s0\.0$/.exec(label)?.[1]);
  expect(matchedCodes).toEqual(['007', '030', '085']);
  expect(matchedCodes).toEqual(fileCodes);
});

it('matches and recolors survive a restart', async () => {
  await restartApp(await saveMatchAndRecolor());

  await openLibraryRow('rose.pes');
  await pressButton('Info');

  expect(listStepLabels()).toEqual(SAVED_STEPS);
});

it('matches and recolors survive a repeated import', async () => {
  const services = await saveMatchAndRecolor();
  await pressButton('Back');
  await pressButton('Back');

  await openInViewer(services, ROSE);
  await pressButton('Info');

  expect(listStepLabels()).toEqual(SAVED_STEPS);
});
