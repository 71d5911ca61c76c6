import { createPatternFromCommands } from './createPatternFromCommands';
import { createThread } from './thread';

const RED = createThread('#FF0000');
const BLUE = createThread('#0000FF');

describe('createPattern', () => {
  it('excludes jumps from the bounds', () => {
    const pattern = createPatternFromCommands(
      [
        [10, 20],
        ['jump', 900, 900],
        [110, 70],
      ],
      [RED],
    );

    expect(pattern.bounds).toEqual({ minX: 10, minY: 20, maxX: 110, maxY: 70 });
  });

  it('counts each command kind', () => {
    const pattern = createPatternFromCommands(
      [[0, 0], [0, 0], 'trim', ['jump', 5, 5], [5, 5]],
      [RED],
    );

    expect(pattern).toMatchObject({ stitchCount: 3, jumpCount: 1, trimCount: 1 });
  });

  it('splits color blocks at color changes', () => {
    const pattern = createPatternFromCommands([[0, 0], [1, 0], 'colorChange', [2, 0]], [RED, BLUE]);

    expect(pattern.blocks).toEqual([
      { startIndex: 0, endIndex: 2, stitchCount: 2 },
      { startIndex: 3, endIndex: 4, stitchCount: 1 },
    ]);
  });

  it('rejects a color block without a stitch', () => {
    expect(() => createPatternFromCommands([[0, 0], 'colorChange'], [RED, BLUE])).toThrow(
      'Color block 1 has no stitch.',
    );
  });

  it('rejects a thread count that differs from the block count', () => {
    expect(() => createPatternFromCommands([[0, 0]], [RED, BLUE])).toThrow(
      'threads.length is 2; expected 1.',
    );
  });
});
