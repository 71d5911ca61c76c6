import { createRange, getJitter } from '../samples/digitizing/sequence';

/** The hoop is centered on the origin, with its clasp on top. Lengths are in SVG user units. */
export const FABRIC_RADIUS = 352;
export const HOOP_RADIUS = 400;

const WOOD_WIDTH = HOOP_RADIUS - FABRIC_RADIUS;
const WOOD_RADIUS = FABRIC_RADIUS + WOOD_WIDTH / 2;
const GRAIN_LINE_COUNT = 120;

function createStops(stops: [offset: number, color: string, opacity?: number][]): string {
  return stops
    .map(
      ([offset, color, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
    )
    .join('');
}

const DEFINITIONS = `<defs>
  <linearGradient id="wood" x1="0.15" y1="0" x2="0.85" y2="1">
    ${createStops([
      [0, '#F0CF98'],
      [0.5, '#DDB075'],
      [1, '#C6914F'],
    ])}
  </linearGradient>
  <radialGradient id="bevel" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="${HOOP_RADIUS}">
    ${createStops([
      [0.88, '#5A3410', 0.6],
      [0.895, '#5A3410', 0.04],
      [0.915, '#FFF3D8', 0.24],
      [0.96, '#FFF3D8', 0],
      [0.982, '#5A3410', 0.1],
      [1, '#5A3410', 0.55],
    ])}
  </radialGradient>
  <radialGradient id="fabricEdge" gradientUnits="userSpaceOnUse" cx="0" cy="0" r="${FABRIC_RADIUS}">
    ${createStops([
      [0.86, '#6B4A1E', 0],
      [0.915, '#6B4A1E', 0.07],
      [0.93, '#FFFFFF', 0.22],
      [0.965, '#FFFFFF', 0.1],
      [0.985, '#4A2E0C', 0.18],
      [1, '#4A2E0C', 0.62],
    ])}
  </radialGradient>
  <linearGradient id="brass" x2="0" y2="1">
    ${createStops([
      [0, '#B98A2C'],
      [0.22, '#FFF0B8'],
      [0.45, '#E6BB55'],
      [0.8, '#9A6B1A'],
      [1, '#C0922F'],
    ])}
  </linearGradient>
  <linearGradient id="brassPlate" x2="0.6" y2="1">
    ${createStops([
      [0, '#FBE7A4'],
      [0.45, '#DDB04A'],
      [1, '#A4741F'],
    ])}
  </linearGradient>
  <filter id="shadow" x="-30%" y="-30%" width="160%" height="160%"><feGaussianBlur stdDeviation="15"/></filter>
  <clipPath id="fabric"><circle r="${FABRIC_RADIUS + 1}"/></clipPath>
</defs>`;

/** Thin arcs of varying length, slightly off center so that they run out at the edges. */
function createGrain(): string {
  const lines = createRange(GRAIN_LINE_COUNT).map((index) => {
    const radius = FABRIC_RADIUS + 5 + (WOOD_WIDTH - 10) * getJitter(index);
    const variation = getJitter(index ** 2);
    const color = index % 4 === 0 ? '#FFF0D0' : '#8A5622';
    return `<circle cx="${3 * variation}" r="${radius}" stroke="${color}"
      stroke-width="${0.8 + 1.8 * variation}" stroke-opacity="${0.34 - 0.2 * variation}"
      stroke-dasharray="${140 + 520 * getJitter(index ** 3)} 9999" transform="rotate(${index * 47})"/>`;
  });
  return `<g fill="none" stroke-linecap="round">${lines.join('')}</g>`;
}

function createClasp(): string {
  const screwThreads = createRange(19).map((index) => `M${-84 + 8 * index},-431 l4,-22`);
  const knurls = createRange(7).map(
    (index) => `M88,${-442 + 35 * Math.sin((index - 3) * 0.38)} h38`,
  );
  const bracket = `<path d="M14,-468 q0,-8 8,-8 h18 q8,0 8,8 v52 q0,12 12,14 l38,7 q9,2 7,11 l-2,9
    q-2,8 -11,6 q-35,-8 -70,-9 q-8,0 -8,-8 z" fill="url(#brassPlate)"/>
    <circle cx="84" cy="-384" r="6" fill="url(#brass)"/>`;
  return `<rect x="-4" y="${-HOOP_RADIUS}" width="8" height="${WOOD_WIDTH}" fill="#4A2E0C"/>
    <g stroke="#7A5214" stroke-width="2" stroke-linejoin="round">
      <rect x="-92" y="-454" width="186" height="24" rx="7" fill="url(#brass)"/>
      <path d="${screwThreads.join(' ')}" stroke-opacity="0.6"/>
      <rect x="48" y="-461" width="40" height="38" rx="4" fill="url(#brass)"/>
      <rect x="84" y="-480" width="46" height="76" rx="10" fill="url(#brass)"/>
      <path d="${knurls.join(' ')}" stroke-opacity="0.55"/>
      ${bracket}<g transform="scale(-1 1)">${bracket}</g>
    </g>`;
}

/** A wooden hoop around `fabricPng`, a square image whose side is `fabricSide` user units. */
export function createHoopSvg(
  fabricPng: Buffer,
  fabricSide: number,
  shadowOpacity: number,
): string {
  const ring = `r="${WOOD_RADIUS}" fill="none" stroke-width="${WOOD_WIDTH}"`;
  return `${DEFINITIONS}
    <circle cx="5" cy="16" r="${HOOP_RADIUS - 4}" fill="#120E24" opacity="${shadowOpacity}" filter="url(#shadow)"/>
    <image href="data:image/png;base64,${fabricPng.toString('base64')}" clip-path="url(#fabric)"
      x="${-fabricSide / 2}" y="${-fabricSide / 2}" width="${fabricSide}" height="${fabricSide}"/>
    <circle r="${FABRIC_RADIUS + 1}" fill="url(#fabricEdge)"/>
    <circle ${ring} stroke="url(#wood)"/>
    ${createGrain()}
    <circle ${ring} stroke="url(#bevel)"/>
    ${createClasp()}`;
}
