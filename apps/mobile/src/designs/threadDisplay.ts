import {
  createThread,
  isStopBlock,
  MACHINE_FUNCTION_LABELS,
  type PatternThread,
} from '@tambour/pattern';
import { isWeakMatch, type ChartThread } from '@tambour/threads';

import type { DesignThread } from '../types/design';
import { formatChartName } from './chartText';

export const STOP_LABEL = 'Stop, same thread';
export const MACHINE_FUNCTION_NOTE = 'Machine step, not a thread';

/** The color that the canvas, thumbnail, matching and export use. */
export function getThreadHex({ source, override }: DesignThread): string {
  return override?.hex ?? source.hex;
}

export function hasAssumedColor({ source, override }: DesignThread): boolean {
  return source.isAssumed && override === null;
}

/** The reasons to doubt the thread's match, as tag labels. */
export function listMatchWarnings(thread: DesignThread): string[] {
  if (thread.match === null) return [];
  return [
    ...(hasAssumedColor(thread) ? ['Assumed color'] : []),
    ...(isWeakMatch(thread.match.deltaE) ? ['Weak match'] : []),
  ];
}

export function isStopThread(threads: readonly DesignThread[], index: number): boolean {
  const neighbors = threads.slice(Math.max(index - 1, 0), index + 1).map(getEffectiveThread);
  return isStopBlock(neighbors, neighbors.length - 1);
}

function convertChartThread(chartThread: ChartThread): PatternThread {
  const { hex, code, name } = chartThread;
  return createThread(hex, { brand: formatChartName(chartThread), code, name: name || null });
}

/** The recolor if there is one, else the file's thread. */
export function getEffectiveThread({ source, override }: DesignThread): PatternThread {
  if (override === null) return source;
  return override.chartThread
    ? convertChartThread(override.chartThread)
    : createThread(override.hex);
}

/** The spool to sew with: the saved match if there is one, else the effective thread. */
export function getSpoolThread(thread: DesignThread): PatternThread {
  return thread.match ? convertChartThread(thread.match.thread) : getEffectiveThread(thread);
}

/** `0870 Muslin`, `Appliqué position`, `Assumed color`, or the hex value of an unnamed color. */
export function formatThreadName({
  hex,
  isAssumed,
  code,
  name,
  machineFunction,
}: PatternThread): string {
  if (machineFunction) return MACHINE_FUNCTION_LABELS[machineFunction];
  if (isAssumed) return 'Assumed color';
  return [code, name].filter(Boolean).join(' ') || hex;
}
