import { createPatternFromCommands, createThread, type CommandLiteral } from '@tambour/pattern';

import { buildEmb } from '../fixtures/formats/buildEmb';
import { createDesignFile, type FixtureFile } from './designFixtures';

/** 110 × 110 mm: 10 mm too large for a 4 × 4 in hoop on both axes. */
export const OVERSIZE_FILE = createDesignFile('block.pes', { widthMm: 110, heightMm: 110 });

/** 170 × 120 mm: fits a 5 × 7 in hoop only when rotated. */
export const WIDE_FILE = createDesignFile('banner.pes', { widthMm: 170, heightMm: 120 });

/** 30 × 20 mm, 120 declared stitches in two threads, without a picture. */
export const PREVIEW_ONLY_FILE: FixtureFile = {
  name: 'rose.emb',
  bytes: buildEmb({ TRUEVIEW_ICON: new Uint8Array() }),
};

export function createSingleThreadFile(name: string, commands: CommandLiteral[]): FixtureFile {
  return createDesignFile(name, createPatternFromCommands(commands, [createThread('#1F7A8C')]));
}

/** One dense spot and two long stitches, and no short ones. */
export const STITCH_CHECK_FILE = createSingleThreadFile('flawed.pes', [
  ...Array.from({ length: 60 }, (_, index): CommandLiteral => [5 * (index % 2), 0]),
  [200, 0],
  [200, 200],
]);
