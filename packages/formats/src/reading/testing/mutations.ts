import fc from 'fast-check';

const HEADER_LENGTH = 640;

/** `position` is a fraction of the file's length, or with `isInHeader` of its first bytes. */
interface Mutation {
  kind: 'overwrite' | 'insert' | 'delete' | 'truncate';
  position: number;
  isInHeader: boolean;
  values: readonly number[];
}

const fractionArbitrary = fc.noBias(fc.nat(2 ** 24 - 1)).map((value) => value / 2 ** 24);

/** Random bytes, or the extreme values of a 32-bit count or offset. */
const valuesArbitrary = fc.oneof(
  fc.array(fc.noBias(fc.nat(255)), { minLength: 1, maxLength: 4 }),
  fc.constantFrom([0x80], [0xff], [0, 0, 0, 0], [0xff, 0xff, 0xff, 0xff], [0xff, 0xff, 0xff, 0x7f]),
);

export const mutationsArbitrary: fc.Arbitrary<Mutation[]> = fc.array(
  fc.record({
    kind: fc.oneof(
      { arbitrary: fc.constant('overwrite'), weight: 3 },
      { arbitrary: fc.constantFrom('insert', 'delete', 'truncate'), weight: 1 },
    ),
    position: fractionArbitrary,
    isInHeader: fc.boolean(),
    values: valuesArbitrary,
  }),
  { minLength: 1, maxLength: 4 },
);

/** Returns a mutated copy of `bytes`. */
export function applyMutations(bytes: Uint8Array, mutations: readonly Mutation[]): Uint8Array {
  return mutations.reduce(applyMutation, bytes);
}

function applyMutation(bytes: Uint8Array, mutation: Mutation): Uint8Array {
  const { kind, position, isInHeader, values } = mutation;
  const offset = Math.floor(
    position * Math.min(bytes.length, isInHeader ? HEADER_LENGTH : Infinity),
  );
  if (kind === 'truncate') return bytes.subarray(0, offset);
  const inserted = kind === 'delete' ? [] : values;
  const tail = bytes.subarray(offset + (kind === 'insert' ? 0 : values.length));
  const mutated = new Uint8Array(offset + inserted.length + tail.length);
  mutated.set(bytes.subarray(0, offset));
  mutated.set(inserted, offset);
  mutated.set(tail, offset + inserted.length);
  return mutated;
}
