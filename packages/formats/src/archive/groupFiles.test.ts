import { listDesignLabels, scanFiles } from '../../../../dev/drivers/archiveDriver';
import { createDesignFile } from '../../../../dev/fixtures/designFixtures';

it('groups the formats of one design across directories and letter case', async () => {
  const contents = await scanFiles(createDesignFile('DST/ROSE.DST'), createDesignFile('rose.pes'));

  expect(listDesignLabels(contents)).toEqual([['rose.pes', 'DST/ROSE.DST']]);
});

it.each([
  [40.8, 1],
  [41.2, 2],
])('makes of a 40 mm and a %f mm file %i designs', async (widthMm, expectedCount) => {
  const { designs } = await scanFiles(
    createDesignFile('rose.pes', { widthMm: 40 }),
    createDesignFile('rose.dst', { widthMm }),
  );

  expect(designs).toHaveLength(expectedCount);
});

it('keeps designs of one size apart when their base names differ', async () => {
  const contents = await scanFiles(createDesignFile('rose.pes'), createDesignFile('tulip.dst'));

  expect(listDesignLabels(contents)).toEqual([['rose.pes'], ['tulip.dst']]);
});

it('keeps two colorways of one name and size apart, each with its own formats', async () => {
  const contents = await scanFiles(
    createDesignFile('red/rose.pes', { threadHexes: ['#FF0001'] }),
    createDesignFile('blue/rose.pes', { threadHexes: ['#0001FF'] }),
    createDesignFile('blue/rose.dst'),
  );

  expect(listDesignLabels(contents)).toEqual([
    ['red/rose.pes'],
    ['blue/rose.pes', 'blue/rose.dst'],
  ]);
});

it('lists a byte-identical copy once', async () => {
  const contents = await scanFiles(createDesignFile('rose.pes'), createDesignFile('all/rose.pes'));

  expect(listDesignLabels(contents)).toEqual([['rose.pes']]);
});

it('orders designs by name, numbers by value, and then by size', async () => {
  const contents = await scanFiles(
    createDesignFile('rose 10.pes'),
    createDesignFile('large/rose 2.pes', { widthMm: 90 }),
    createDesignFile('small/rose 2.pes', { widthMm: 20 }),
  );

  expect(listDesignLabels(contents).flat()).toEqual([
    'small/rose 2.pes',
    'large/rose 2.pes',
    'rose 10.pes',
  ]);
});
