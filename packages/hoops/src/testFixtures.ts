import {
  createPatternFromCommands,
  createThread,
  type CommandLiteral,
  type StitchPattern,
} from '@tambour/pattern';

import type { Hoop, HoopShape } from './hoop';

export function createTestHoop(shape: HoopShape, widthMm: number, heightMm: number): Hoop {
  return { id: 'test', brand: 'Test', label: 'Test', widthMm, heightMm, shape };
}

export function createTestPattern(...commands: CommandLiteral[]): StitchPattern {
  return createPatternFromCommands(commands, [createThread('#000000')]);
}
