import { createPattern } from './createPattern';
import {
  CommandKind,
  type PatternMetadata,
  type PatternThread,
  type StitchPattern,
} from './stitchPattern';

/** A needle point `[x, y]`, a jump `['jump', x, y]`, or a command without displacement. */
export type CommandLiteral =
  readonly [number, number] | readonly ['jump', number, number] | 'trim' | 'colorChange';

/** Builds a pattern from a readable command list, for generated designs and tests. */
export function createPatternFromCommands(
  commands: readonly CommandLiteral[],
  threads: readonly PatternThread[],
  metadata: PatternMetadata = {},
): StitchPattern {
  const x = new Float32Array(commands.length);
  const y = new Float32Array(commands.length);
  const kinds = new Uint8Array(commands.length);
  let position: readonly [number, number] = [0, 0];
  commands.forEach((command, index) => {
    if (typeof command === 'string') {
      kinds[index] = CommandKind[command];
    } else if (command[0] === 'jump') {
      kinds[index] = CommandKind.jump;
      position = [command[1], command[2]];
    } else {
      kinds[index] = CommandKind.stitch;
      position = command;
    }
    [x[index], y[index]] = position;
  });
  return createPattern({ x, y, kinds, threads, metadata });
}
