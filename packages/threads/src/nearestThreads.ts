import { convertHexToLab } from './cielab';
import { memoizeByIdentity } from './memoizeByIdentity';
import type { ChartThread, ThreadList } from './threadChart';

export interface ThreadMatch {
  thread: ChartThread;
  deltaE: number;
}

interface Candidate {
  thread: ChartThread;
  squaredDistance: number;
}

const WEAK_MATCH_DELTA_E = 10;
const LAB_COMPONENT_COUNT = 3;
const MAX_CODE_DIGIT_COUNT = 8;

/** L, a and b of each thread, interleaved. */
const getLabValues = memoizeByIdentity((threads: readonly ChartThread[]) => {
  const labValues = new Float64Array(threads.length * LAB_COMPONENT_COUNT);
  threads.forEach(({ hex }, index) => {
    labValues.set(convertHexToLab(hex), index * LAB_COMPONENT_COUNT);
  });
  return labValues;
});

export function isWeakMatch(deltaE: number): boolean {
  return deltaE > WEAK_MATCH_DELTA_E;
}

/**
 * The threads nearest to `hex` (`#RRGGBB`) by CIE76, nearest first. A tie goes to the lower code,
 * then to the earlier chart.
 */
export function findNearestThreads(
  hex: string,
  charts: readonly ThreadList[],
  maxResultCount: number,
): ThreadMatch[] {
  if (maxResultCount < 1) return [];
  const [lightness, a, b] = convertHexToLab(hex);
  const nearest: Candidate[] = [];
  let maxSquaredDistance = Infinity;
  for (const { threads } of charts) {
    const labValues = getLabValues(threads);
    const valueCount = labValues.length;
    // computeDeltaE is inlined, without its square root: this loop runs for every thread.
    for (let offset = 0; offset < valueCount; offset += LAB_COMPONENT_COUNT) {
      const deltaLightness = labValues[offset] - lightness;
      const deltaA = labValues[offset + 1] - a;
      const deltaB = labValues[offset + 2] - b;
      const squaredDistance = deltaLightness * deltaLightness + deltaA * deltaA + deltaB * deltaB;
      if (squaredDistance > maxSquaredDistance) continue;

      insertCandidate(nearest, { thread: threads[offset / LAB_COMPONENT_COUNT], squaredDistance });
      if (nearest.length > maxResultCount) nearest.pop();
      if (nearest.length === maxResultCount) {
        maxSquaredDistance = nearest[maxResultCount - 1].squaredDistance;
      }
    }
  }
  return nearest.map(({ thread, squaredDistance }) => ({
    thread,
    deltaE: Math.sqrt(squaredDistance),
  }));
}

function insertCandidate(sortedCandidates: Candidate[], candidate: Candidate): void {
  let index = sortedCandidates.length;
  while (index > 0 && isRankedBefore(candidate, sortedCandidates[index - 1])) index--;
  sortedCandidates.splice(index, 0, candidate);
}

function isRankedBefore(left: Candidate, right: Candidate): boolean {
  return left.squaredDistance === right.squaredDistance
    ? getCodeSortKey(left.thread.code) < getCodeSortKey(right.thread.code)
    : left.squaredDistance < right.squaredDistance;
}

/** Pads each run of digits, so that `99` sorts before `100`. */
function getCodeSortKey(code: string): string {
  return code.replace(/\d+/g, (digits) => digits.padStart(MAX_CODE_DIGIT_COUNT, '0'));
}
