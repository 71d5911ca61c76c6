import fc from 'fast-check';

import { findResultFault } from '../../../../dev/drivers/findResultFault';
import { joinBytes } from '../../../../dev/fixtures/formats/buildBytes';
import { applyMutations, mutationsArbitrary } from '../../../../dev/fixtures/formats/mutations';
import { SAMPLE_FILES } from '../../../../dev/fixtures/formats/sampleFiles';
import { listFormats } from '../registry/formats';
import { DesignReadError } from './designReadError';
import { readDesign } from './readDesign';

const PARAMETERS = { seed: 20, numRuns: 200 };
/** The offsets that hold header fields in the samples, and those that hold their records. */
const HEAD_LENGTH = 640;
const TAIL_LENGTH = 64;

/** Returns null for a sound result and for a typed refusal. Any other error propagates. */
function findFault(bytes, formatId) {
  try {
    return findResultFault(readDesign(bytes, `a.${formatId}`));
  } catch (error) {
    if (error instanceof DesignReadError) return null;
    throw error;
  }
}

function listProbedOffsets({ length }) {
  return [...Array(length).keys()].filter(
    (offset) => offset < HEAD_LENGTH || offset >= length - TAIL_LENGTH,
  );
}

afterEach(() => jest.restoreAllMocks());

describe.each(listFormats().map(({ id }) => id))('%s', (formatId) => {
  const sample = SAMPLE_FILES[formatId];

  test('a truncated file gives a sound result or a typed refusal', () => {
    const faults = listProbedOffsets(sample).map((length) =>
      findFault(sample.subarray(0, length), formatId),
    );
    expect(faults.filter(Boolean)).toEqual([]);
  });

  test('a mutated file gives a sound result or a typed refusal', () => {
    const property = fc.property(mutationsArbitrary, (mutations) => {
      expect(findFault(applyMutations(sample, mutations), formatId)).toBeNull();
    });
    fc.assert(property, PARAMETERS);
  });

  test('random bytes after any prefix give a sound result or a typed refusal', () => {
    const prefixLengths = fc.constantFrom(0, 8, ...listProbedOffsets(sample).slice(-TAIL_LENGTH));
    const suffixes = fc.uint8Array({ maxLength: 300, size: 'max' });
    const property = fc.property(prefixLengths, suffixes, (prefixLength, suffix) => {
      expect(findFault(joinBytes(sample.subarray(0, prefixLength), suffix), formatId)).toBeNull();
    });
    fc.assert(property, PARAMETERS);
  });

  test('a huge count or offset in the header allocates no command arrays of its size', () => {
    const NativeFloat32Array = Float32Array;
    const allocation = jest
      .spyOn(globalThis, 'Float32Array')
      .mockImplementation((length) => new NativeFloat32Array(length));
    for (const offset of listProbedOffsets(sample.subarray(0, 0x100))) {
      const bytes = sample.slice().fill(0x7f, offset, offset + 4);
      expect(findFault(bytes, formatId)).toBeNull();
    }
    const longestLength = Math.max(0, ...allocation.mock.calls.map(([length]) => length));
    expect(longestLength).toBeLessThan(sample.length + 1000);
  });
});
