import { screen } from '@testing-library/react-native';

import {
  enterText,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
  selectMenuItem,
} from '../../../../../dev/drivers/appDriver';
import { pressIsacordThread, THREAD_SEARCH_LABEL } from '../../../../../dev/drivers/threadDriver';

async function openOwnedThreads() {
  await selectMenuItem('Settings');
  await pressButton(/^My threads/);
}

async function launchWithPoppy() {
  const services = await launchApp();
  await openOwnedThreads();
  await pressIsacordThread('checkbox', '1703');
  await pressButton('Clear search');
  return services;
}

async function selectWholeChart() {
  await pressButton('Add from a chart');
  await pressButton(/^Isacord Polyester/);
  await pressButton('Select all');
}

it('starts empty', async () => {
  await launchApp();
  await openOwnedThreads();

  expect(screen.getByText('No spools yet')).toBeOnTheScreen();
});

it('lists a spool ticked in a search, also after a restart', async () => {
  await restartApp(await launchWithPoppy());

  await openOwnedThreads();

  expect(screen.getByRole('checkbox', { name: '1703 Poppy, Isacord Polyester' })).toBeChecked();
  expect(screen.getByText('You own 1 of 398 colors')).toBeOnTheScreen();
});

it('says when no thread is found', async () => {
  await launchWithPoppy();

  await enterText(THREAD_SEARCH_LABEL, 'zzzz');

  expect(screen.getByText('No threads found')).toBeOnTheScreen();
});

it('removes a spool from the list, and Undo restores it', async () => {
  await launchWithPoppy();

  await pressControl('checkbox', /^1703/);
  expect(screen.getByText('No spools yet')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByRole('checkbox', { name: /^1703/ })).toBeChecked();
});

it('summarizes a whole chart in one row', async () => {
  await launchWithPoppy();

  await selectWholeChart();
  await pressButton('Done');

  expect(screen.getByText('You own all 398 colors')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('restores the earlier selection when "Select all" is undone', async () => {
  await launchWithPoppy();
  await selectWholeChart();

  await pressButton('Undo');

  expect(screen.getByText('You own 1 of 398 colors')).toBeOnTheScreen();
});

it('removes a whole chart, and Undo restores it', async () => {
  await launchWithPoppy();
  await selectWholeChart();

  await pressButton('Remove all');
  expect(screen.getByText('You own 0 of 398 colors')).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText('You own all 398 colors')).toBeOnTheScreen();
});
