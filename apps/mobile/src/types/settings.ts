import type { Units } from '@tambour/pattern';
import type { PaperSize } from '@tambour/worksheet';

export interface Settings {
  units: Units;
  paperSize: PaperSize;
  defaultFabricHex: string;
  defaultHoopId: string | null;
  showJumps: boolean;
  /** The id of an entry of `listMachines()`. */
  machineBrand: string | null;
  /** The charts last chosen in Match Colors. */
  matchChartIds: string[];
  /** Whether Match Colors last searched the owned threads only. */
  isMatchingOwnedThreads: boolean;
}
