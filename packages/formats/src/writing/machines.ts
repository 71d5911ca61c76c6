import MACHINES from '../../data/machines.json';
import type { FormatId } from '../registry/formatEntry';
import { isWritableFormatId } from './exportFormats';

export interface Machine {
  id: string;
  brand: string;
  /** Lower-case ids of the formats that it reads, preferred first. Some cannot be written. */
  formatIds: readonly string[];
  /** Advice for the user. */
  note: string | null;
}

export function listMachines(): readonly Machine[] {
  return MACHINES;
}

export function findMachine(machineId: string | null): Machine | undefined {
  return listMachines().find(({ id }) => id === machineId);
}

/** The first of the machine's formats that has a writer. */
export function getPreferredExportFormatId(machine: Machine): FormatId {
  const formatId = machine.formatIds.find(isWritableFormatId);
  if (formatId === undefined) throw new RangeError(`Machine ${machine.id} has no writable format.`);
  return formatId;
}
