import { splitIntoTiles } from './renderStitches';

test.each([
  ['a thumbnail', 288, 1, 1, 7],
  ['a full surface', 2048, 10, 4, 20],
  ['a close-up', 2048, 30, 1, 30],
])(
  '%s of %d px at %d px/mm is drawn in %d tiles at %d px/mm',
  (_, sizePx, pixelsPerMm, tileCount, expected) => {
    const tiles = splitIntoTiles(
      { leftMm: 0, topMm: 0, widthPx: sizePx, heightPx: sizePx, pixelsPerMm },
      2048,
    );
    expect(tiles.map((tile) => tile.pixelsPerMm)).toEqual(Array(tileCount).fill(expected));
  },
);
