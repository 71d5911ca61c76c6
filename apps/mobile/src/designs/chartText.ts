import type { ChartThread } from '@tambour/threads';

/** `Isacord Polyester`, for a chart or one of its threads. */
export function formatChartName({
  brand,
  productLine,
}: Pick<ChartThread, 'brand' | 'productLine'>): string {
  return `${brand} ${productLine}`;
}

/** `0870 Muslin`. The code leads, because many charts have unofficial names. */
export function formatChartThreadName({ code, name }: ChartThread): string {
  return `${code} ${name}`.trim();
}

export function formatDeltaE(deltaE: number): string {
  return `ΔE\u00A0${deltaE.toFixed(1)}`;
}
