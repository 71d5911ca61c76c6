import { writeDesign } from '@tambour/formats';
import path from 'node:path';

import { createButterfly } from './designs/butterfly';
import { createFloralWreath } from './designs/floralWreath';
import { createQuiltBlock } from './designs/quiltBlock';
import { assemblePattern } from './digitizing/assemblePattern';

export const SAMPLE_DIRECTORY = path.join(__dirname, '../../../apps/mobile/assets/samples');

const DESIGN_FACTORIES = {
  'floral-wreath.pes': createFloralWreath,
  'butterfly.pes': createButterfly,
  'quilt-block.pes': createQuiltBlock,
};

/** The bundled samples as PES version 6, which keeps exact colors and thread names. */
export function createSampleFiles(): { fileName: string; bytes: Uint8Array }[] {
  return Object.entries(DESIGN_FACTORIES).map(([fileName, createDesign]) => ({
    fileName,
    bytes: writeDesign(assemblePattern(createDesign()), 'pes', { pesVersion: 6 }),
  }));
}
