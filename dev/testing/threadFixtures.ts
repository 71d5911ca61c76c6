import { createThread, type PatternThread } from '@tambour/pattern';
import { findThreadByKey, type ChartThread } from '@tambour/threads';

import type { DesignThread } from '../../apps/mobile/src/types/design';
import { createDesignFile, createRectanglePattern, type FixtureFile } from './designFixtures';

type ThreadLiteral = Partial<PatternThread> & Partial<Pick<DesignThread, 'override' | 'match'>>;

/** Numbers the threads in order. Each is red unless it names a `hex`. */
export function createDesignThreads(...literals: ThreadLiteral[]): DesignThread[] {
  return literals.map(({ hex = '#FF0000', override = null, match = null, ...details }, index) => ({
    index,
    stitchCount: 100,
    source: createThread(hex, details),
    override,
    match,
  }));
}

export function getChartThread(threadKey: string): ChartThread {
  const thread = findThreadByKey(threadKey);
  if (thread === null) throw new Error(`No chart thread has the key ${threadKey}.`);
  return thread;
}

/** A PES whose first step is an appliqué position line, followed by one red thread. */
export function createAppliqueFile(): FixtureFile {
  const pattern = createRectanglePattern({ threadHexes: ['#FF9900', '#FF0000'] });
  const threads = [
    createThread('#FF9900', { machineFunction: 'appliquePosition' }),
    pattern.threads[1],
  ];
  return createDesignFile('patch.pes', { ...pattern, threads });
}
