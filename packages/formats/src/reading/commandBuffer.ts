import { CommandKind, type CommandArrays } from '@tambour/pattern';

import { DesignReadError } from './designReadError';
import { MAX_COMMAND_COUNT } from './limits';

/** Spare commands for those that a reader adds to its records, such as trims and landing points. */
const SPARE_CAPACITY = 256;

/** Allocates for `recordCount`, which may be an estimate or untrusted, within the command limit. */
export function allocateCommands(recordCount: number): CommandArrays {
  const capacity = Math.max(0, Math.ceil(recordCount)) + SPARE_CAPACITY;
  return createCommandArrays(Math.min(capacity, MAX_COMMAND_COUNT));
}

/** Copies full arrays into larger ones. */
export function growCommands({ x, y, kinds }: CommandArrays): CommandArrays {
  assertCommandCount(kinds.length + 1);
  const grown = allocateCommands(kinds.length * 1.5);
  grown.x.set(x);
  grown.y.set(y);
  grown.kinds.set(kinds);
  return grown;
}

/**
 * Copies the first `commandCount` commands into arrays of the exact size, with a trim inserted
 * before each of the ascending `trimIndexes`.
 */
export function compactCommands(
  source: CommandArrays,
  commandCount: number,
  trimIndexes: readonly number[],
): CommandArrays {
  assertCommandCount(commandCount + trimIndexes.length);
  const { x, y, kinds } = createCommandArrays(commandCount + trimIndexes.length);
  let startIndex = 0;
  [...trimIndexes, commandCount].forEach((endIndex, insertedCount) => {
    x.set(source.x.subarray(startIndex, endIndex), startIndex + insertedCount);
    y.set(source.y.subarray(startIndex, endIndex), startIndex + insertedCount);
    kinds.set(source.kinds.subarray(startIndex, endIndex), startIndex + insertedCount);
    if (insertedCount < trimIndexes.length) {
      x[endIndex + insertedCount] = source.x[endIndex - 1];
      y[endIndex + insertedCount] = source.y[endIndex - 1];
      kinds[endIndex + insertedCount] = CommandKind.trim;
    }
    startIndex = endIndex;
  });
  return { x, y, kinds };
}

export function assertCommandCount(commandCount: number): void {
  if (commandCount > MAX_COMMAND_COUNT) {
    throw new DesignReadError('tooManyCommands', `The command count exceeds ${MAX_COMMAND_COUNT}.`);
  }
}

function createCommandArrays(length: number): CommandArrays {
  return {
    x: new Float32Array(length),
    y: new Float32Array(length),
    kinds: new Uint8Array(length),
  };
}
