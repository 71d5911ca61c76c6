import { listThreadCharts } from '@tambour/threads';

import { createFakeServices } from '../../../../../dev/fakes/createFakeServices';
import { launchApp, openInViewer, pressButton } from '../../../../../dev/testing/appDriver';
import { createDesignFile } from '../../../../../dev/testing/designFixtures';
import { addChart } from '../../../../../dev/testing/threadDriver';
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
