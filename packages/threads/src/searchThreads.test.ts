import { searchThreadCharts, searchThreads } from './searchThreads';

const threads = [
  ['Isacord', '2100', 'Dark Red'],
  ['Isacord', '1030', "Surfs' Up"],
  ['Isacord', '0010', 'Silky White'],
  ['Gütermann', 'B5200', 'Red'],
  ['Gütermann', '10', 'Navy'],
].map(([brand, code, name]) => ({ brand, productLine: 'Polyester', code, name, hex: '#000000' }));

describe('searchThreads', () => {
  test.each([
    ['ranks exact codes, then code prefixes, then the rest', '10', ['0010', '10', '1030', '2100']],
    ['ignores leading zeros in the query', '0010', ['0010', '10']],
    ['finds a code by its leading zeros', '001', ['0010']],
    ['ignores a number sign', '#1030', ['1030']],
    ['ignores case', 'b5200', ['B5200']],
    ['finds a name', 'RED', ['2100', 'B5200']],
    ['requires every word, in any order', ' red  isacord ', ['2100']],
    ['combines a brand and a code', 'gütermann 10', ['10']],
    ['ignores accents', 'gutermann', ['B5200', '10']],
    ['accepts a typographic apostrophe', 'surfs’ up', ['1030']],
    ['treats regular expression syntax as text', '.*(', []],
    ['returns every thread for a blank query', ' ', ['2100', '1030', '0010', 'B5200', '10']],
  ])('%s', (_, query, expectedCodes) => {
    expect(searchThreads([{ threads }], query).map((thread) => thread.code)).toEqual(expectedCodes);
  });
});

describe('searchThreadCharts', () => {
  test.each([
    ['madeira', ['madeira-mouline', 'madeira-polyneon', 'madeira-rayon']],
    ['RAYON sulky', ['sulky-rayon']],
    ['mouline', ['madeira-mouline']],
    ['robison anton poly', ['robison-anton-polyester']],
    ['no such brand', []],
  ])('searches for "%s"', (query, expectedIds) => {
    expect(searchThreadCharts(query).map((chart) => chart.id)).toEqual(expectedIds);
  });

  test('returns every chart for a blank query', () => {
    expect(searchThreadCharts('')).toHaveLength(67);
  });
});
