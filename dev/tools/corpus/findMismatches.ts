import { isDeepStrictEqual } from 'node:util';

import { UNITS_PER_MM } from '@tambour/pattern';

import type { CorpusExpectation } from './corpusManifest';
import type { DesignDescription } from './describeDesign';

/** Compares every field that `expected` has, and describes each difference. */
export function findMismatches(actual: DesignDescription, expected: CorpusExpectation): string[] {
  if (expected.outcome === 'unknown') return [];
  const { sizeToleranceMm = 0, ...expectedFields } = expected;
  return Object.entries(expectedFields).flatMap(([field, expectedValue]) => {
    const actualValue = actual[field as keyof DesignDescription];
    const isMatch =
      field === 'widthMm' || field === 'heightMm'
        ? isWithinTolerance(Number(actualValue), Number(expectedValue), sizeToleranceMm)
        : isDeepStrictEqual(actualValue, expectedValue);
    return isMatch
      ? []
      : [`${field} is ${JSON.stringify(actualValue)}; expected ${JSON.stringify(expectedValue)}`];
  });
}

function isWithinTolerance(actualMm: number, expectedMm: number, toleranceMm: number): boolean {
  const [actual, expected, tolerance] = [actualMm, expectedMm, toleranceMm].map((lengthMm) =>
    Math.round(lengthMm * UNITS_PER_MM),
  );
  return Math.abs(actual - expected) <= tolerance;
}
