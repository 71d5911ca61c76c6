import { createPatternFromCommands, createThread } from '@tambour/pattern';

import { getQuadBuffer } from './quadBuffer';
import { writeStitchQuads } from './stitchQuads';

function writeQuads(commands, startIndex = 0) {
  const pattern = createPatternFromCommands(commands, [createThread('#000000')]);
  const buffer = getQuadBuffer();
  const quadCount = writeStitchQuads(pattern, startIndex, commands.length, buffer);
  const listPoints = (points) =>
    points
      .slice(0, 4 * quadCount)
      .map(({ x, y }) => [x, y].map((value) => Number(value.toFixed(3))));
  return {
    quadCount,
    positions: listPoints(buffer.positions),
    textureCoordinates: listPoints(buffer.textureCoordinates),
  };
}

test('a quad extends past both needle points, centered on the design', () => {
  expect(
    writeQuads([
      [100, 50],
      [120, 50],
    ]).positions,
  ).toEqual([
    [-1.22, -0.34],
    [-1.22, 0.34],
    [1.22, -0.34],
    [1.22, 0.34],
  ]);
});

test('a quad is the same in both sewing directions', () => {
  expect(
    writeQuads([
      [30, 40],
      [0, 0],
    ]),
  ).toEqual(
    writeQuads([
      [0, 0],
      [30, 40],
    ]),
  );
});

test('the texture coordinate packs the length and the angle', () => {
  const [[x, y]] = writeQuads([
    [0, 0],
    [0, 30],
  ]).textureCoordinates;
  expect({ lengthStep: (x - 0.5) / 2, angleStep: ((y - 0.5) / 2) % 64 }).toEqual({
    lengthStep: 30,
    angleStep: 32,
  });
});

test.each([
  [
    'a jump',
    [
      [0, 0],
      ['jump', 20, 0],
      [40, 0],
    ],
  ],
  ['a trim', [[0, 0], 'trim', [40, 0]]],
  [
    'a repeated needle point',
    [
      [10, 10],
      [10, 10],
    ],
  ],
])('%s gets no quad', (_, commands) => {
  expect(writeQuads(commands).quadCount).toBe(0);
});

test('a range includes the stitch that ends at its first command', () => {
  expect(
    writeQuads(
      [
        [0, 0],
        [20, 0],
        [40, 0],
      ],
      2,
    ).quadCount,
  ).toBe(1);
});
