import { GARDEN_THREADS } from '../samples/motifs/gardenThreads';

const NEEDLE_BODY = 'M0,0 L40,-4.5 L196,-6 Q226,-9 230,0 Q226,9 196,6 L40,4.5 Z';

/** A threaded needle that rests on the lower right of the hoop, in the hoop's coordinates. */
export function createNeedleSvg(): string {
  const thread = `d="M300,262 C352,226 424,240 434,296 C444,352 384,384 360,354 C338,324 396,304 408,356 C418,406 350,430 286,408" fill="none" stroke-linecap="round"`;
  const placement = 'translate(121 150) rotate(32)';
  return `<defs>
      <linearGradient id="steel" x2="0" y2="1">
        <stop stop-color="#9AA0AA"/><stop offset="0.3" stop-color="#FFFFFF"/><stop offset="1" stop-color="#666C78"/>
      </linearGradient>
      <filter id="needleShadow" x="-20%" y="-20%" width="140%" height="140%"><feGaussianBlur stdDeviation="3"/></filter>
    </defs>
    <g opacity="0.32" filter="url(#needleShadow)" transform="translate(3 7)">
      <path d="${NEEDLE_BODY}" transform="${placement}"/>
      <path ${thread} stroke="#000" stroke-width="5"/>
    </g>
    <g transform="${placement}">
      <path d="${NEEDLE_BODY}" fill="url(#steel)" stroke="#5C626E" stroke-width="0.8"/>
      <ellipse cx="211" rx="12" ry="2.6" fill="#4A4F5A"/>
    </g>
    <path ${thread} stroke="${GARDEN_THREADS.rose.hex}" stroke-width="7"/>
    <path ${thread} stroke="${GARDEN_THREADS.blush.hex}" stroke-width="2.4" stroke-dasharray="6 7"/>`;
}
