import { listThreadCharts } from './threadChart';
import { findThreadByKey, getThreadKey } from './threadKey';

test('a key joins brand, product line and code', () => {
  expect(getThreadKey({ brand: 'Isacord', productLine: 'Polyester', code: '0010' })).toBe(
    'Isacord|Polyester|0010',
  );
});

test('every bundled thread has a unique key that finds it', () => {
  const threads = listThreadCharts().flatMap((chart) => chart.threads);
  expect(threads.filter((thread) => findThreadByKey(getThreadKey(thread)) !== thread)).toEqual([]);
});

test.each(['', 'Isacord', 'Isacord|Polyester|10', 'Isacord|Rayon|0010'])(
  'the unknown key "%s" finds nothing',
  (key) => {
    expect(findThreadByKey(key)).toBeNull();
  },
);
