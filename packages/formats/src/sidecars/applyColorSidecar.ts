import type { PatternThread } from '@tambour/pattern';

import { assignAssumedColors } from '../palettes/assumedColors';

/**
 * Returns one thread per block of the design. Blocks beyond the end of the sidecar and machine
 * functions keep their thread, and so does a block whose own color the sidecar merely repeats.
 */
export function applyColorSidecar(
  designThreads: readonly PatternThread[],
  sidecarThreads: readonly PatternThread[],
): PatternThread[] {
  return assignAssumedColors(
    designThreads.map((designThread, blockIndex) => {
      const sidecarThread = sidecarThreads[blockIndex];
      if (designThread.isAssumed) return sidecarThread ?? designThread.hex;
      const keepsOwnThread =
        !sidecarThread ||
        designThread.machineFunction !== null ||
        designThread.hex === sidecarThread.hex;
      return keepsOwnThread ? designThread : sidecarThread;
    }),
  );
}
