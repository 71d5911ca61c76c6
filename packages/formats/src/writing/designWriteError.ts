/** `sideMm` and `originOffsetMm` are in millimeters; the others are counts. */
export interface ExceededLimit {
  name: 'sideMm' | 'originOffsetMm' | 'blockCount' | 'runCount' | 'recordCount';
  maximum: number;
  actual: number;
}

/** The design is beyond a hard limit of the target format. */
export class DesignWriteError extends Error {
  readonly limit: ExceededLimit;

  constructor(limit: ExceededLimit) {
    super(`${limit.name} is ${limit.actual}; the target format allows at most ${limit.maximum}.`);
    this.name = 'DesignWriteError';
    this.limit = limit;
  }
}

export function assertFormatLimit(
  name: ExceededLimit['name'],
  actual: number,
  maximum: number,
): void {
  if (actual > maximum) throw new DesignWriteError({ name, maximum, actual });
}
