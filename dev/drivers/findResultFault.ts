import {
  MAX_COMMAND_COUNT,
  MAX_SIDE_MM,
  summarizeDesign,
  type DesignReadResult,
} from '@tambour/formats';

/** Describes the first guarantee of `readDesign` that `result` breaks, or returns null. */
export function findResultFault(result: DesignReadResult): string | null {
  const { size, threads, stitchCount } = summarizeDesign(result);
  const { widthMm, heightMm } = size;

  if (![widthMm, heightMm].every((sideMm) => sideMm >= 0 && sideMm <= MAX_SIDE_MM)) {
    return `The size is ${widthMm} × ${heightMm} mm.`;
  }
  if (threads.length === 0 || !threads.every(({ hex }) => /^#[0-9A-F]{6}$/.test(hex))) {
    return `The threads are ${JSON.stringify(threads)}.`;
  }
  if (result.outcome === 'previewOnly') return null;

  const { x, y, kinds } = result.pattern;
  if (stitchCount < 1 || kinds.length > MAX_COMMAND_COUNT) {
    return `There are ${stitchCount} stitches in ${kinds.length} commands.`;
  }
  return x.includes(NaN) || y.includes(NaN) ? 'A coordinate is NaN.' : null;
}
