import { CHART_LOADERS } from './chartLoaders';
import { listThreadCharts } from './threadChart';

const charts = listThreadCharts();

describe('listThreadCharts', () => {
  test('holds 18,375 threads in 67 charts of 42 brands', () => {
    expect(charts).toHaveLength(67);
    expect(new Set(charts.map((chart) => chart.brand)).size).toBe(42);
    expect(charts.flatMap((chart) => chart.threads)).toHaveLength(18_375);
  });

  test('has one chart for each loader', () => {
    expect(charts.map((chart) => chart.id).sort()).toEqual(Object.keys(CHART_LOADERS).sort());
  });

  test('declares the real thread count of each chart', () => {
    expect(charts.filter((chart) => chart.threadCount !== chart.threads.length)).toEqual([]);
  });

  test('lists DMC, Madeira, Isacord and Sulky first, then the rest alphabetically', () => {
    const brands = [...new Set(charts.map((chart) => chart.brand))];
    const otherBrands = brands.slice(4).sort(new Intl.Collator('en-US').compare);
    expect(brands).toEqual(['DMC', 'Madeira', 'Isacord', 'Sulky', ...otherBrands]);
  });

  test('marks the three hand-embroidery flosses', () => {
    expect(charts.filter((chart) => chart.isHandFloss).map((chart) => chart.id)).toEqual([
      'dmc-six-strand-cotton',
      'madeira-mouline',
      'anchor-stranded-cotton',
    ]);
  });

  test('gives every thread an upper-case six-digit color', () => {
    const threads = charts.flatMap((chart) => chart.threads);
    expect(threads.filter((thread) => !/^#[0-9A-F]{6}$/.test(thread.hex))).toEqual([]);
  });

  test('returns the same threads array on every read', () => {
    expect(listThreadCharts()[0].threads).toBe(charts[0].threads);
  });
});

describe('lazy loading', () => {
  function importPackageWithLoadSpy() {
    const loadDmcChart = jest.fn(() => [['310', 'Black', '#000000']]);
    jest.resetModules();
    jest.doMock('../data/charts/dmc-six-strand-cotton.json', loadDmcChart);
    return { threadsPackage: jest.requireActual('./index'), loadDmcChart };
  }

  test('listing and searching the charts evaluates no chart', () => {
    const { threadsPackage, loadDmcChart } = importPackageWithLoadSpy();
    expect(threadsPackage.searchThreadCharts('dmc')[0].threadCount).toBe(489);
    expect(loadDmcChart).not.toHaveBeenCalled();
  });

  test('using one chart does not evaluate another', () => {
    const { threadsPackage, loadDmcChart } = importPackageWithLoadSpy();
    expect(threadsPackage.findThreadByKey('Isacord|Polyester|0010').code).toBe('0010');
    expect(loadDmcChart).not.toHaveBeenCalled();
  });

  test('reading threads evaluates the chart', () => {
    const { threadsPackage, loadDmcChart } = importPackageWithLoadSpy();
    expect(threadsPackage.listThreadCharts()[0].threads).toHaveLength(1);
    expect(loadDmcChart).toHaveBeenCalledTimes(1);
  });
});
