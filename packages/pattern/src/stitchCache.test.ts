import { createPatternFromCommands } from './createPatternFromCommands';
import { decodeStitchCache, encodeStitchCache } from './stitchCache';
import { createThread } from './thread';

const pattern = createPatternFromCommands(
  [[0.5, -3], 'trim', ['jump', 40, 40], 'colorChange', [41, 42]],
  [createThread('#112233', { name: 'Größe' }), createThread('#445566', { isAssumed: true })],
  { name: '刺繍' },
);

describe('stitch cache', () => {
  it('decodes to the encoded pattern', () => {
    expect(decodeStitchCache(encodeStitchCache(pattern))).toEqual(pattern);
  });

  it('decodes from an unaligned view', () => {
    const unaligned = Uint8Array.of(0, ...encodeStitchCache(pattern)).subarray(1);

    expect(decodeStitchCache(unaligned)).toEqual(pattern);
  });

  it('rejects a change to any single byte', () => {
    const bytes = encodeStitchCache(pattern);

    for (let offset = 0; offset < bytes.length; offset++) {
      expect(decodeStitchCache(bytes.with(offset, bytes[offset] ^ 0x10))).toBeNull();
    }
  });

  it('rejects every truncation', () => {
    const bytes = encodeStitchCache(pattern);

    for (let length = 0; length < bytes.length; length++) {
      expect(decodeStitchCache(bytes.slice(0, length))).toBeNull();
    }
  });
});
