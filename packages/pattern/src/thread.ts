import type { MachineFunction, PatternThread } from './stitchPattern';

export const MACHINE_FUNCTION_LABELS: Record<MachineFunction, string> = {
  appliqueMaterial: 'Appliqué material',
  appliquePosition: 'Appliqué position',
  appliqueTackDown: 'Appliqué tack-down',
  cuttingLine: 'Cutting line',
};

export function createThread(hex: string, details: Partial<PatternThread> = {}): PatternThread {
  return {
    hex,
    isAssumed: false,
    brand: null,
    code: null,
    name: null,
    machineFunction: null,
    ...details,
  };
}

/** A stop is a block boundary at which the thread color does not change. */
export function isStopBlock(threads: readonly { hex: string }[], blockIndex: number): boolean {
  return blockIndex > 0 && threads[blockIndex].hex === threads[blockIndex - 1].hex;
}
