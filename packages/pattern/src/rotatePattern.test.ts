import { createPatternFromCommands } from './createPatternFromCommands';
import { rotatePattern, rotateSize } from './rotatePattern';
import { createThread } from './thread';

const pattern = createPatternFromCommands(
  [
    [0, 0],
    [100, 0],
    [100, 30],
  ],
  [createThread('#000000')],
);

describe('rotatePattern', () => {
  it('rotates clockwise with y pointing down', () => {
    const rotated = rotatePattern(pattern, 90);

    expect([...rotated.x]).toEqual([0, 0, -30]);
    expect([...rotated.y]).toEqual([0, 100, 100]);
  });

  it('rotates the bounds with the stitches', () => {
    expect(rotatePattern(pattern, 270).bounds).toEqual({ minX: 0, maxX: 30, minY: -100, maxY: 0 });
  });

  it('restores the pattern after a full turn', () => {
    expect(rotatePattern(rotatePattern(pattern, 270), 90)).toEqual(pattern);
  });
});

describe('rotateSize', () => {
  it.each([
    [90, { widthMm: 3, heightMm: 10 }],
    [180, { widthMm: 10, heightMm: 3 }],
  ])('at %i degrees returns %o', (rotationDegrees, expected) => {
    expect(rotateSize({ widthMm: 10, heightMm: 3 }, rotationDegrees)).toEqual(expected);
  });
});
