import { DesignReadError, readDesign } from '@tambour/formats';
import { CommandKind, type CommandLiteral, type StitchPattern } from '@tambour/pattern';

/** The outcome, or the code of the refusal. */
export function getOutcome(bytes: Uint8Array, fileName: string): string {
  try {
    return readDesign(bytes, fileName).outcome;
  } catch (error) {
    if (error instanceof DesignReadError) return error.code;
    throw error;
  }
}

export function readPattern(bytes: Uint8Array, extension: string): StitchPattern {
  const result = readDesign(bytes, `sample.${extension}`);
  if (result.outcome === 'previewOnly') throw new Error(`The ${extension} file has no pattern.`);
  return result.pattern;
}

function listCommands({ x, y, kinds }: StitchPattern): CommandLiteral[] {
  return Array.from(kinds, (kind, index): CommandLiteral => {
    if (kind === CommandKind.trim) return 'trim';
    if (kind === CommandKind.colorChange) return 'colorChange';
    return kind === CommandKind.jump ? ['jump', x[index], y[index]] : [x[index], y[index]];
  });
}

export function readCommands(bytes: Uint8Array, extension: string): CommandLiteral[] {
  return listCommands(readPattern(bytes, extension));
}

export function readHexes(bytes: Uint8Array, extension: string): string[] {
  return readPattern(bytes, extension).threads.map((thread) => thread.hex);
}

export function listBlockPoints(pattern: StitchPattern): CommandLiteral[][] {
  const commands = listCommands(pattern);
  return pattern.blocks.map(({ startIndex, endIndex }) =>
    commands.slice(startIndex, endIndex).filter((command) => typeof command[0] === 'number'),
  );
}
