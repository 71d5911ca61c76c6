import type { WorksheetRow } from '@tambour/worksheet';

import {
  formatThreadName,
  getSpoolThread,
  getThreadHex,
  isStopThread,
  listMatchWarnings,
  STOP_LABEL,
} from '../../designs/threadDisplay';
import type { DesignThread } from '../../types/design';

/** The file's own thread, when a match or a recolor has taken its place in the row. */
function describeReplacedSource({ source, override, match }: DesignThread): string | null {
  if (source.isAssumed || (override === null && match === null)) return null;
  return `File: ${[source.brand, formatThreadName(source)].filter(Boolean).join(' ')}`;
}

/** One row per step, named after the spool to sew it with. */
export function createWorksheetRows(threads: readonly DesignThread[]): WorksheetRow[] {
  return threads.map((thread) => {
    const { index, source, match, stitchCount } = thread;
    const spool = getSpoolThread(thread);
    const step = { stepNumber: index + 1, name: formatThreadName(spool), stitchCount };
    if (source.machineFunction) {
      return { ...step, hex: null, matchHex: null, brand: null, notes: ['Machine step'] };
    }
    const notes = [
      isStopThread(threads, index) ? STOP_LABEL : null,
      ...listMatchWarnings(thread),
      describeReplacedSource(thread),
    ];
    return {
      ...step,
      hex: getThreadHex(thread),
      matchHex: match?.thread.hex ?? null,
      brand: spool.brand,
      notes: notes.filter((note) => note !== null),
    };
  });
}
