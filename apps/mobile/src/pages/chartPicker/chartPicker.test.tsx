import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../../../../dev/drivers/appDriver';
import { launchOnPage } from '../../../../../dev/drivers/threadDriver';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';

const listChartLabels = () =>
  screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel);

beforeEach(async () => {
  await launchOnPage('Match Colors', createDesignFile('rose.pes'));
  await pressButton('Choose charts');
});

it('groups the charts by brand, with DMC, Madeira, Isacord and Sulky first', () => {
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings.slice(1, 5)).toEqual(['DMC', 'Madeira', 'Isacord', 'Sulky']);
});

it('labels hand floss', () => {
  expect(screen.getByRole('checkbox', { name: /^DMC/ })).toHaveTextContent(/Hand floss/);
  expect(screen.getByRole('checkbox', { name: /^Isacord/ })).not.toHaveTextContent(/Hand floss/);
});

it('finds a chart by brand', async () => {
  await enterText('Search brands', 'gutermann');
  expect(listChartLabels()).toEqual(['Gütermann Creativ Dekor, 200 colors']);
});

it('says when no chart is found', async () => {
  await enterText('Search brands', 'unicorn');
  expect(screen.getByText('No charts found')).toBeOnTheScreen();
});
