import { getSizeMm } from './bounds';

describe('getSizeMm', () => {
  it('rounds half-up to 0.1 mm', () => {
    const size = getSizeMm({ minX: 0, minY: 0, maxX: 1000.5, maxY: 1000.4 });

    expect(size).toEqual({ widthMm: 100.1, heightMm: 100 });
  });
});
