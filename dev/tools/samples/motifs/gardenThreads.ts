import { createThread } from '@tambour/pattern';

/** The palette of the botanical motifs, in sewing order. */
export const GARDEN_THREADS = {
  sage: createThread('#94B08A', { name: 'Sage' }),
  fern: createThread('#4F8659', { name: 'Fern Green' }),
  blush: createThread('#F6B5B0', { name: 'Blush' }),
  rose: createThread('#E5707C', { name: 'Wild Rose' }),
  berry: createThread('#A62B4E', { name: 'Raspberry' }),
  cornflower: createThread('#7F9BD6', { name: 'Cornflower' }),
  ivory: createThread('#FFFAF0', { name: 'Ivory' }),
  gold: createThread('#E8AE3C', { name: 'Honey Gold' }),
};
