import type { ExceededLimit } from '@tambour/formats';
import { formatCount, formatLength, type Units } from '@tambour/pattern';

/** `12.1 mm`, `200 mm` or `7.87 in`. */
export function formatLimitLength(lengthMm: number, units: Units): string {
  return `${Number(formatLength(lengthMm, units))} ${units}`;
}

/** States the format's hard limit, the design's value and what to do next. */
export function describeLimit(
  { name, maximum, actual }: ExceededLimit,
  formatLabel: string,
  units: Units,
): string {
  const describeCount = (noun: string): string =>
    `${formatLabel} holds up to ${formatCount(maximum)} ${noun}, and this design has ${formatCount(actual)}. Choose another format.`;
  switch (name) {
    case 'sideMm':
      return `${formatLabel} holds up to ${formatLimitLength(maximum, units)} a side, and this design measures ${formatLimitLength(actual, units)}. Choose another format.`;
    case 'originOffsetMm':
      return `${formatLabel} can place a design up to ${formatLimitLength(maximum, units)} from the hoop's center, and this one is ${formatLimitLength(actual, units)} away. Turn on Center in hoop.`;
    case 'blockCount':
      return describeCount('color steps');
    case 'runCount':
      return describeCount('separate runs of stitches');
    case 'recordCount':
      return describeCount('stitches and jumps');
  }
}
