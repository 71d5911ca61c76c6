import { CommandKind, UNITS_PER_MM, type StitchPattern } from './stitchPattern';
import { formatCount, type Units } from './units';

export interface SewingEstimate {
  durationMinutes: number;
  topThreadMeters: number;
  bobbinThreadMeters: number;
}

// docs/data-sources.md gives the basis of these figures.
const STITCHES_PER_MINUTE = 600;
const SECONDS_PER_TRIM = 7;
const SECONDS_PER_COLOR_CHANGE = 60;
const THREAD_MM_PER_STITCH = 1.5;
const THREAD_MM_PER_TRIM = 10;
const BOBBIN_TO_TOP_THREAD_RATIO = 0.6;

const METERS_PER_YARD = 0.9144;

/** Approximate figures for a single-needle home machine. */
export function estimateSewing(pattern: StitchPattern): SewingEstimate {
  const { stitchCount, trimCount, blocks } = pattern;
  const pauseSeconds =
    trimCount * SECONDS_PER_TRIM + (blocks.length - 1) * SECONDS_PER_COLOR_CHANGE;
  const topThreadMm =
    measureSewnLengthMm(pattern) +
    stitchCount * THREAD_MM_PER_STITCH +
    trimCount * THREAD_MM_PER_TRIM;
  const topThreadMeters = topThreadMm / 1000;
  return {
    durationMinutes: stitchCount / STITCHES_PER_MINUTE + pauseSeconds / 60,
    topThreadMeters,
    bobbinThreadMeters: topThreadMeters * BOBBIN_TO_TOP_THREAD_RATIO,
  };
}

/** `≈ 23 min`, `≈ 1 h 5 min` or `≈ 2 h`; at least 1 minute. */
export function formatDuration(durationMinutes: number): string {
  const totalMinutes = Math.max(1, Math.round(durationMinutes));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `≈ ${minutes} min`;
  return minutes === 0 ? `≈ ${hours} h` : `≈ ${hours} h ${minutes} min`;
}

/** `≈ 48 m` or `≈ 52 yd`; at least 1 of the unit. */
export function formatThreadLength(lengthMeters: number, units: Units): string {
  const length = units === 'mm' ? lengthMeters : lengthMeters / METERS_PER_YARD;
  return `≈ ${formatCount(Math.max(1, Math.round(length)))} ${units === 'mm' ? 'm' : 'yd'}`;
}

/** The total distance between needle points that follow each other without another command. */
function measureSewnLengthMm({ x, y, kinds }: StitchPattern): number {
  const { stitch } = CommandKind;
  const { sqrt } = Math;
  const commandCount = kinds.length;
  let sewnLength = 0;
  for (let index = 1; index < commandCount; index++) {
    if (kinds[index] !== stitch || kinds[index - 1] !== stitch) continue;
    const deltaX = x[index] - x[index - 1];
    const deltaY = y[index] - y[index - 1];
    sewnLength += sqrt(deltaX * deltaX + deltaY * deltaY);
  }
  return sewnLength / UNITS_PER_MM;
}
