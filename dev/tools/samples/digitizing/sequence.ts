export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** `intervalCount + 1` evenly spaced values from 0 to 1 inclusive. */
export function createFractions(intervalCount: number): number[] {
  return createRange(intervalCount + 1).map((index) => index / intervalCount);
}

/** A low-discrepancy value in [0, 1): irregular to the eye, evenly spread and reproducible. */
export function getJitter(index: number): number {
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  return (index * goldenRatio) % 1;
}
