import { screen } from '@testing-library/react-native';

import {
  enterText,
  openLibraryRow,
  pressButton,
  pressControl,
  restartApp,
} from '../../../../../dev/drivers/appDriver';
import {
  addChart,
  findMatches,
  launchOnPage,
  listStepLabels,
  listStepTitles,
  pressIsacordThread,
} from '../../../../../dev/drivers/threadDriver';
import { injectWriteFault } from '../../../../../dev/fakes/injectWriteFault';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { PREVIEW_ONLY_FILE } from '../../../../../dev/fixtures/inspectionFixtures';
import { createAppliqueFile } from '../../../../../dev/fixtures/threadFixtures';

const ROSE = createDesignFile('rose.pes', { threadHexes: ['#FF0000', '#000000', '#FF0000'] });

const listCandidates = () => screen.getAllByRole('radio', { name: /ΔE/ });

async function launchWithMatches(file = ROSE) {
  const services = await launchOnPage('Match Colors', file);
  await findMatches('Isacord Polyester');
  return services;
}

describe('candidates', () => {
  it('offers five, with the match selected', async () => {
    await launchWithMatches();

    await pressButton(/^Step 1,/);

    expect(listCandidates()).toHaveLength(5);
    expect(screen.getByRole('radio', { name: /^1703 Poppy/ })).toBeChecked();
  });

  it('applies a choice to every step of that color', async () => {
    await launchWithMatches();

    await pressButton(/^Step 3,/);
    const secondTitle = listCandidates()[1].props.accessibilityLabel.split(', ')[0];
    await pressControl('radio', new RegExp(`^${secondTitle},`));

    expect(listStepTitles()).toEqual([secondTitle, '0020 Black', secondTitle]);
  });

  it('names the chart of each when several are chosen', async () => {
    await launchWithMatches();
    await addChart('Sulky Rayon');

    await pressButton(/^Step 1,/);

    expect(screen.getByRole('radio', { name: /^1246/ })).toHaveTextContent(/Sulky Rayon/);
  });
});

describe('saving', () => {
  it('shows the saved matches on reopening', async () => {
    await launchWithMatches();
    await pressButton('Save matches');
    await pressButton('Back');

    await pressButton('Match Colors');

    expect(listStepTitles()).toEqual(['1703 Poppy', '0020 Black', '1703 Poppy']);
  });

  it('asks before leaving with unsaved matches', async () => {
    await launchWithMatches();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Save matches' })).toBeOnTheScreen();
  });

  it('saves nothing on Discard', async () => {
    await launchWithMatches();
    await pressButton('Back');
    await pressButton('Discard');

    await pressButton('Match Colors');

    expect(screen.getAllByText('Not matched yet')).toHaveLength(3);
  });

  it('keeps the matches on screen when the write fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    injectWriteFault(await launchWithMatches(), 'kill', 0);

    await pressButton('Save matches');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save matches' })).toBeOnTheScreen();
    warn.mockRestore();
  });

  it('clears the saved matches, and Undo restores them', async () => {
    await launchWithMatches();
    await pressButton('Save matches');

    await pressButton('Clear saved matches');
    expect(screen.getAllByText('Not matched yet')).toHaveLength(3);

    await pressButton('Undo');
    expect(listStepTitles()).toEqual(['1703 Poppy', '0020 Black', '1703 Poppy']);
  });
});

describe('charts', () => {
  it('remembers the choice after a restart', async () => {
    await restartApp(await launchWithMatches());

    await openLibraryRow('rose.pes');
    await pressButton('Match Colors');

    expect(screen.getByRole('button', { name: 'Remove Isacord Polyester' })).toBeOnTheScreen();
  });

  it('offers to find matches again after the choice has changed', async () => {
    await launchWithMatches();
    await pressButton('Remove Isacord Polyester');

    await findMatches('Sulky Rayon');

    expect(listStepTitles()[0]).toMatch(/^1246/);
  });
});

describe('My threads', () => {
  it('matches against the owned spools only', async () => {
    await launchWithMatches();
    await pressControl('radio', 'My threads');
    await pressButton('Add my threads');
    await pressIsacordThread('checkbox', '1704');
    await pressButton('Back');

    await pressButton('Find matches');

    expect(listStepTitles()).toEqual(Array(3).fill('1704 Candy Apple'));
  });
});

describe('assumed colors', () => {
  it('says that they are guesses before anything is matched', async () => {
    await launchOnPage('Match Colors', createDesignFile('logo.dst'));

    expect(screen.getByText('These colors are guesses')).toBeOnTheScreen();
  });

  it('matches the color that "Set colors" has set', async () => {
    await launchWithMatches(createDesignFile('logo.dst'));

    await pressButton('Set colors');
    await enterText('Custom color', '#FF0000');
    await pressButton('Save colors');
    await pressButton('Find matches');

    expect(listStepTitles()).toEqual(['1703 Poppy']);
    expect(screen.queryByText(/are guesses/)).toBeNull();
  });
});

it('skips machine functions', async () => {
  await launchWithMatches(createAppliqueFile());

  expect(listStepTitles()).toEqual(['Appliqué position', '1703 Poppy']);
  expect(screen.queryByRole('button', { name: /^Step 1,/ })).toBeNull();
});

it('matches a preview-only design', async () => {
  await launchWithMatches(PREVIEW_ONLY_FILE);

  expect(listStepTitles()[1]).toBe('1703 Poppy');
});

it('mounts only the first rows of 100 threads', async () => {
  await launchWithMatches(
    createDesignFile('many.pes', { threadHexes: Array(100).fill('#FF0000') }),
  );

  expect(listStepLabels().length).toBeLessThan(30);
});
