import { createDesignThreads, getChartThread } from '../../../../dev/fixtures/threadFixtures';
import { formatThreadList } from './threadListText';

const POPPY = getChartThread('Isacord|Polyester|1703');
const BROTHER_WHITE = getChartThread('Brother|Embroidery|001');
const MATCH = { thread: POPPY, deltaE: 0 };

function listLines(literals, ownedThreads = []) {
  return formatThreadList('rose.pes', createDesignThreads(...literals), ownedThreads)
    .split('\n')
    .slice(2);
}

it('gives different colors that share a spool one line', () => {
  expect(listLines([{ match: MATCH }, { hex: '#FE0101', match: MATCH }], [POPPY])).toEqual([
    'Isacord Polyester 1703 Poppy (steps 1, 2)',
  ]);
});

it('marks a spool that is not owned', () => {
  expect(listLines([{ match: MATCH }])).toEqual([
    'Isacord Polyester 1703 Poppy (step 1) — not in My threads',
  ]);
});

it('does not take the same code of another product line for an owned spool', () => {
  const [line] = listLines([{ match: MATCH }], [{ ...POPPY, productLine: 'Rayon' }]);
  expect(line).toMatch(/not in My threads$/);
});

it('recognizes an owned spool in a thread that the file names', () => {
  const fileThread = { hex: BROTHER_WHITE.hex, brand: 'Brother', code: '001', name: 'White' };
  expect(listLines([fileThread], [BROTHER_WHITE])).toEqual(['Brother 001 White (step 1)']);
});

it('tells equally named colors without a code apart by their hex values', () => {
  expect(listLines([{ name: 'Red' }, { name: 'Red', hex: '#CC0000' }])).toEqual([
    'Red #FF0000 (step 1) — not in My threads',
    'Red #CC0000 (step 2) — not in My threads',
  ]);
});

it('does not present assumed colors as spools', () => {
  expect(listLines([{ isAssumed: true }, { isAssumed: true }])).toEqual([
    'Color not set (step 1)',
    'Color not set (step 2)',
  ]);
});

it('says that a match for an assumed color is a guess', () => {
  expect(listLines([{ isAssumed: true, match: MATCH }], [POPPY])).toEqual([
    'Isacord Polyester 1703 Poppy (step 1) — matched to an assumed color',
  ]);
});

it('skips machine functions', () => {
  expect(listLines([{ machineFunction: 'cuttingLine' }, { match: MATCH }], [POPPY])).toEqual([
    'Isacord Polyester 1703 Poppy (step 2)',
  ]);
});
