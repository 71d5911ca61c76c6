import { createThread } from '@tambour/pattern';

import { createWorksheetRows } from './worksheetRows';

const FILE_RED = createThread('#ED171F', { brand: 'Brother', code: '800', name: 'Red' });
const POPPY = {
  hex: '#D6282C',
  brand: 'Isacord',
  productLine: 'Polyester',
  code: '1703',
  name: 'Poppy',
};
const MATCH = { thread: POPPY, deltaE: 3 };

function createRows(...threads) {
  const defaults = { stitchCount: 10, source: FILE_RED, override: null, match: null };
  return createWorksheetRows(threads.map((thread, index) => ({ index, ...defaults, ...thread })));
}

it("names the file's thread", () => {
  expect(createRows({})[0]).toMatchObject({ name: '800 Red', brand: 'Brother', notes: [] });
});

it("leads with the match and keeps the file's thread", () => {
  expect(createRows({ match: MATCH })[0]).toMatchObject({
    name: '1703 Poppy',
    brand: 'Isacord Polyester',
    hex: '#ED171F',
    matchHex: '#D6282C',
    notes: ['File: Brother 800 Red'],
  });
});

it("shows a recolor and keeps the file's thread", () => {
  expect(createRows({ override: { hex: '#0000FF', chartThread: null } })[0]).toMatchObject({
    name: '#0000FF',
    hex: '#0000FF',
    notes: ['File: Brother 800 Red'],
  });
});

it('says that a match rests on an assumed color', () => {
  const source = createThread('#ED171F', { isAssumed: true });
  expect(createRows({ source, match: MATCH })[0].notes).toEqual(['Assumed color']);
});

it('flags a weak match', () => {
  expect(createRows({ match: { ...MATCH, deltaE: 12 } })[0].notes).toContain('Weak match');
});

it('labels a stop', () => {
  expect(createRows({}, {}).map(({ notes }) => notes)).toEqual([[], ['Stop, same thread']]);
});

it('labels an appliqué step and gives it no color', () => {
  const source = createThread('#FFC864', { machineFunction: 'appliquePosition' });
  expect(createRows({ source })[0]).toMatchObject({ name: 'Appliqué position', hex: null });
});
