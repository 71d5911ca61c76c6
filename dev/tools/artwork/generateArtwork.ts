import { UNITS_PER_MM, type StitchPattern } from '@tambour/pattern';
import { getSquareSideMm } from '@tambour/renderer/region';
import path from 'node:path';
import sharp from 'sharp';

import { assemblePattern } from '../samples/digitizing/assemblePattern';
import { createHoopSvg, FABRIC_RADIUS } from './hoopSvg';
import { createMonochromeSvg } from './monochromeSvg';
import { createIconMotif, createIllustrationMotif, type Motif } from './motifs';
import { createNeedleSvg } from './needleSvg';
import { renderThreadPngs } from './renderThread';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../apps/mobile/assets/images');
const ACCENT_HEX = '#35418F';
const FABRIC_SIZE_PX = 1400;

/** The center of the smallest circle around the hoop and its clasp. */
const HOOP_CENTER_Y = -44;

interface Artwork {
  fileName: string;
  sizePx: number;
  /** The side of the image in the hoop's user units. */
  viewSide: number;
  content: string;
  backgroundHex?: string;
}

/** Widens the bounds to the fabric circle, so that the render is centered on the motif's origin. */
function createFramedPattern(motif: Motif): StitchPattern {
  const radius = (motif.fabricDiameterMm * UNITS_PER_MM) / 2;
  const bounds = { minX: -radius, minY: -radius, maxX: radius, maxY: radius };
  return { ...assemblePattern(motif), bounds };
}

function getFabricSide({ fabricDiameterMm }: Motif): number {
  const sideMm = getSquareSideMm({ widthMm: fabricDiameterMm, heightMm: fabricDiameterMm });
  return (2 * FABRIC_RADIUS * sideMm) / fabricDiameterMm;
}

async function writeArtwork({ fileName, sizePx, viewSide, content, backgroundHex }: Artwork) {
  const viewBox = [-viewSide / 2, HOOP_CENTER_Y - viewSide / 2, viewSide, viewSide].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  if (backgroundHex) image.flatten({ background: backgroundHex });
  const { size } = await image.png({ palette: true }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  console.log(`Wrote ${fileName} (${size} bytes)`);
}

async function generateArtwork(): Promise<void> {
  const [tulip, posy] = [createIconMotif(), createIllustrationMotif()];
  const patterns = [tulip, posy].map(createFramedPattern);
  const [tulipPng, posyPng] = await renderThreadPngs(patterns, FABRIC_SIZE_PX);
  const createTulipHoop = (shadowOpacity: number): string =>
    createHoopSvg(tulipPng, getFabricSide(tulip), shadowOpacity);
  // Android's safe zone is a circle of 66/108 of the side; the hoop's enclosing circle is 920 wide.
  const adaptiveViewSide = (920 * 108) / 66;

  const artworks: Artwork[] = [
    {
      fileName: 'icon.png',
      sizePx: 1024,
      viewSide: 1040,
      content: createTulipHoop(0.55),
      backgroundHex: ACCENT_HEX,
    },
    {
      fileName: 'adaptive-icon.png',
      sizePx: 1024,
      viewSide: adaptiveViewSide,
      content: createTulipHoop(0.4),
    },
    {
      fileName: 'monochrome-icon.png',
      sizePx: 1024,
      viewSide: adaptiveViewSide,
      content: createMonochromeSvg(tulip),
    },
    { fileName: 'splash-icon.png', sizePx: 1024, viewSide: 1040, content: createTulipHoop(0) },
    {
      fileName: 'hoop-illustration.png',
      sizePx: 720,
      viewSide: 1020,
      content: createHoopSvg(posyPng, getFabricSide(posy), 0.2) + createNeedleSvg(),
    },
  ];
  await Promise.all(artworks.map(writeArtwork));
}

void generateArtwork();
