import { FABRIC_RADIUS, HOOP_RADIUS } from './hoopSvg';
import type { Motif } from './motifs';

const SHAPE_GAP = 12;

/** The hoop and the silhouettes of `motif` in one color, with a transparent gap between shapes. */
export function createMonochromeSvg({ shapes, fabricDiameterMm }: Motif): string {
  const unitsPerMm = (2 * FABRIC_RADIUS) / fabricDiameterMm;
  const polygons = shapes.flatMap(({ silhouette }) => {
    if (!silhouette) return [];
    const points = silhouette.map(([x, y]) => `${x * unitsPerMm},${y * unitsPerMm}`);
    return `<polygon points="${points.join(' ')}"/>`;
  });
  return `<mask id="motif">
      <g fill="#FFF" stroke="#000" stroke-width="${SHAPE_GAP}" stroke-linejoin="round">${polygons.join('')}</g>
    </mask>
    <g fill="#FFF">
      <circle r="${FABRIC_RADIUS}" mask="url(#motif)"/>
      <circle r="${(FABRIC_RADIUS + HOOP_RADIUS) / 2}" fill="none" stroke="#FFF" stroke-width="${HOOP_RADIUS - FABRIC_RADIUS}"/>
      <rect x="-52" y="-476" width="40" height="96" rx="10"/>
      <rect x="12" y="-476" width="40" height="96" rx="10"/>
      <rect x="-92" y="-456" width="186" height="28" rx="10"/>
      <rect x="84" y="-480" width="46" height="70" rx="12"/>
    </g>`;
}
