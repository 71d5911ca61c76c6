import { createDesignThreads, getChartThread } from '../../../../dev/fixtures/threadFixtures';
import { applyDraftMatches, matchThreads, setMatch } from './threadMatching';

const POPPY = getChartThread('Isacord|Polyester|1703');
const BLACK = getChartThread('Isacord|Polyester|0020');
const LISTS = [{ threads: [POPPY, BLACK] }];
const MATCH = { thread: POPPY, deltaE: 0 };
const DARK_OVERRIDE = { hex: '#111111', chartThread: null };

const listCodes = (threads) => threads.map(({ match }) => match?.thread.code);

describe('matchThreads', () => {
  it('changes nothing but the match', () => {
    expect(matchThreads(createDesignThreads({}), LISTS)).toEqual(
      createDesignThreads({ match: MATCH }),
    );
  });

  it('starts from the recolor', () => {
    const threads = createDesignThreads({ override: DARK_OVERRIDE });
    expect(listCodes(matchThreads(threads, LISTS))).toEqual(['0020']);
  });

  it('skips machine functions', () => {
    const threads = createDesignThreads({ machineFunction: 'appliquePosition' }, {});
    expect(listCodes(matchThreads(threads, LISTS))).toEqual([undefined, '1703']);
  });
});

describe('setMatch', () => {
  it('applies to every thread of the same color', () => {
    const threads = createDesignThreads({}, { hex: '#00FF00' }, {});
    expect(listCodes(setMatch(threads, 2, MATCH))).toEqual(['1703', undefined, '1703']);
  });

  it('applies to one thread among equal assumed colors', () => {
    const threads = createDesignThreads({ isAssumed: true }, { isAssumed: true });
    expect(listCodes(setMatch(threads, 1, MATCH))).toEqual([undefined, '1703']);
  });
});

describe('applyDraftMatches', () => {
  it('drops the draft match of a thread that has been recolored since', () => {
    const savedThreads = createDesignThreads({ override: DARK_OVERRIDE }, {});
    const draftThreads = createDesignThreads({ match: MATCH }, { match: MATCH });
    expect(applyDraftMatches(savedThreads, draftThreads)).toEqual(
      createDesignThreads({ override: DARK_OVERRIDE }, { match: MATCH }),
    );
  });
});
