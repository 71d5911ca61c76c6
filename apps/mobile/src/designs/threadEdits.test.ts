import { createDesignThreads, getChartThread } from '../../../../dev/fixtures/threadFixtures';
import { clearOverrides, listSameColorIndexes, setOverride } from './threadEdits';

const BLUE = { hex: '#0000FF', chartThread: null };
const MATCH = { thread: getChartThread('Isacord|Polyester|1703'), deltaE: 0 };

describe('listSameColorIndexes', () => {
  it.each([
    ['groups equal file colors', [{}, { hex: '#00FF00' }, {}], [0, 2]],
    ['compares recolors, not file colors', [{ hex: '#0000FF' }, { override: BLUE }], [0, 1]],
    ['keeps an assumed color alone', [{ isAssumed: true }, { isAssumed: true }, {}], [0]],
    ['leaves assumed colors out of a group', [{}, { isAssumed: true }], [0]],
    ['leaves machine functions out', [{}, { machineFunction: 'cuttingLine' }], [0]],
  ])('%s', (_title, literals, expectedIndexes) => {
    expect(listSameColorIndexes(createDesignThreads(...literals), 0)).toEqual(expectedIndexes);
  });
});

describe('setOverride', () => {
  it('recolors the given threads, clears their matches and keeps their file colors', () => {
    const threads = createDesignThreads({ match: MATCH }, { match: MATCH });
    expect(setOverride(threads, [1], BLUE)).toEqual(
      createDesignThreads({ match: MATCH }, { override: BLUE }),
    );
  });
});

describe('clearOverrides', () => {
  it('clears the match that was made for a recolor', () => {
    const threads = createDesignThreads({ override: BLUE, match: MATCH });
    expect(clearOverrides(threads)).toEqual(createDesignThreads({}));
  });

  it('keeps the match of a thread that was never recolored', () => {
    const threads = createDesignThreads({ match: MATCH });
    expect(clearOverrides(threads)).toEqual(threads);
  });
});
