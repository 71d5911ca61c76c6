import { convertRgbToHex } from '@tambour/pattern';
import fc from 'fast-check';

import { computeDeltaE, convertHexToLab } from './cielab';
import { findNearestThreads, isWeakMatch } from './nearestThreads';
import { listThreadCharts } from './threadChart';

function getCharts(...ids) {
  return listThreadCharts().filter((chart) => ids.includes(chart.id));
}

function createList(hexByCode) {
  const threads = hexByCode.map(([code, hex]) => ({
    brand: 'A',
    productLine: 'B',
    code,
    name: '',
    hex,
  }));
  return { threads };
}

function findNearestCodes(hex, charts, maxResultCount) {
  return findNearestThreads(hex, charts, maxResultCount).map((match) => match.thread.code);
}

describe('findNearestThreads', () => {
  test.each([
    ['dmc-six-strand-cotton', '606', 8.4],
    ['isacord-polyester', '1703', 0],
    ['sulky-rayon', '1246', 0],
    ['madeira-polyneon', '1837', 14.3],
    ['madeira-rayon', '1378', 24.9],
  ])('matches #FF0000 in %s to %s at ΔE %d', (chartId, code, deltaE) => {
    const [match] = findNearestThreads('#FF0000', getCharts(chartId), 1);
    expect(match.thread.code).toBe(code);
    expect(match.deltaE).toBeCloseTo(deltaE, 1);
  });

  test.each([
    ['#0E1F7C', '007'],
    ['#0A55A3', '405'],
    ['#ED171F', '800'],
    ['#FFFF00', '205'],
    ['#A8A8A8', '005'],
  ])('matches the PEC palette color %s to its own Brother code %s', (hex, code) => {
    expect(findNearestThreads(hex, getCharts('brother-embroidery'), 1)).toMatchObject([
      { thread: { code }, deltaE: 0 },
    ]);
  });

  test('returns the same distances as sorting every thread of several charts', () => {
    const charts = getCharts('dmc-six-strand-cotton', 'sulky-rayon', 'janome-polyester');
    const labs = charts.flatMap((chart) => chart.threads).map(({ hex }) => convertHexToLab(hex));
    const channel = fc.nat(255);
    const color = fc.tuple(channel, channel, channel).map(convertRgbToHex);
    const property = fc.property(color, (hex) => {
      const targetLab = convertHexToLab(hex);
      const distances = labs.map((lab) => computeDeltaE(targetLab, lab)).sort((a, b) => a - b);
      const matches = findNearestThreads(hex, charts, 5);
      expect(matches.map((match) => match.deltaE)).toEqual(distances.slice(0, 5));
    });
    fc.assert(property, { seed: 1 });
  });

  test('breaks a tie by the numerically lower code, across lists', () => {
    const lists = [
      createList([
        ['100', '#112233'],
        ['1000', '#112233'],
      ]),
      createList([['99', '#112233']]),
    ];
    expect(findNearestCodes('#000000', lists, 2)).toEqual(['99', '100']);
  });

  test('returns every thread of a list shorter than maxResultCount', () => {
    const list = createList([
      ['1', '#FFFFFF'],
      ['2', '#000000'],
    ]);
    expect(findNearestCodes('#101010', [list], 5)).toEqual(['2', '1']);
  });

  test('returns nothing for an empty list', () => {
    expect(findNearestThreads('#101010', [{ threads: [] }], 5)).toEqual([]);
  });

  test('returns nothing when maxResultCount is 0', () => {
    expect(findNearestThreads('#101010', getCharts('sulky-rayon'), 0)).toEqual([]);
  });

  test('converts a threads array to CIELAB once', () => {
    const getHex = jest.fn(() => '#FF0000');
    const threads = [Object.defineProperty({ code: '1' }, 'hex', { get: getHex })];
    findNearestThreads('#000000', [{ threads }], 1);
    findNearestThreads('#FFFFFF', [{ threads }], 1);
    expect(getHex).toHaveBeenCalledTimes(1);
  });
});

test.each([
  [10, false],
  [10.01, true],
])('isWeakMatch(%d) is %s', (deltaE, expected) => {
  expect(isWeakMatch(deltaE)).toBe(expected);
});
