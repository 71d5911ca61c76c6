import { listThreadCharts } from '@tambour/threads';

import { launchApp, openInViewer, pressButton } from '../../../../../dev/drivers/appDriver';
import { addChart } from '../../../../../dev/drivers/threadDriver';
import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { createDesignFile } from '../../../../../dev/fixtures/designFixtures';
import { CHART_LOADERS } from '../../../../../packages/threads/src/chartLoaders';
import { openStorage } from '../../storage/openStorage';
import { writeThreadOwnership } from '../../storage/ownedThreadRepository';
import { writeSettings } from '../../storage/settingsRepository';

// One test per file: a chart stays loaded for the life of the module.
it('loads no chart at startup, and only the chosen ones for matching', async () => {
  const loaders = Object.keys(CHART_LOADERS).map((id) => [id, jest.spyOn(CHART_LOADERS, id)]);
  const listLoadedIds = () =>
    loaders.filter(([, spy]) => spy.mock.calls.length > 0).map(([id]) => id);
  const services = createFakeServices();
  const { database } = openStorage(services);
  writeThreadOwnership(database, ['Madeira|Rayon|1378'], true);
  writeSettings(database, { matchChartIds: ['isacord-polyester'] });

  await launchApp(services);
  await openInViewer(services, createDesignFile('rose.pes'));
  await pressButton('Match Colors');
  await addChart('Sulky Rayon');
  expect(listLoadedIds()).toEqual([]);

  await pressButton('Find matches');
  expect(listLoadedIds()).toEqual(['isacord-polyester', 'sulky-rayon']);

  // A chart loaded during the imports, before the spies existed, would not call its loader here.
  listThreadCharts().forEach((chart) => chart.threads);
  expect(listLoadedIds()).toHaveLength(loaders.length);
});
