import { MAX_BLOCK_COUNT, MAX_SIDE_MM } from '../reading/limits';
import type { FormatLimits } from './formatWriter';

/** The limits of a format with one signed byte per axis and no count fields. */
export const DEFAULT_LIMITS: FormatLimits = {
  maxDisplacement: 127,
  trimJumpCount: null,
  maxSideMm: MAX_SIDE_MM,
  maxBlockCount: MAX_BLOCK_COUNT,
  maxRunCount: Infinity,
};
