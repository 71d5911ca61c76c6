export { DesignWriteError, type ExceededLimit } from './designWriteError';
export { isWritableFormatId, listExportFormats, type ExportFormat } from './exportFormats';
export { listExportWarnings, type ExportWarning } from './exportWarnings';
export { sanitizeMachineFileName } from './machineFileName';
export { findMachine, getPreferredExportFormatId, listMachines, type Machine } from './machines';
export { verifyExport, type ExportMismatch } from './verifyExport';
export { writeDesign } from './writeDesign';
export type { WriteOptions } from './writeOptions';
