import { readDesign } from '@tambour/formats';
import { CommandKind, type Point, type StitchPattern } from '@tambour/pattern';

import type { FixtureFile } from '../../dev/fixtures/designFixtures';

export function readPattern({ name, bytes }: FixtureFile): StitchPattern {
  const result = readDesign(bytes, name);
  if (result.outcome !== 'design') throw new Error(`${name} opened as ${result.outcome}.`);
  return result.pattern;
}

/** The needle points in sewing order, relative to the first, so that centering changes nothing. */
export function listNeedlePoints({ x, y, kinds }: StitchPattern): Point[] {
  const indexes = [...kinds.keys()].filter((index) => kinds[index] === CommandKind.stitch);
  return indexes.map((index) => ({ x: x[index] - x[indexes[0]], y: y[index] - y[indexes[0]] }));
}
