export { hasOwnColors, type ArchiveDesign, type ArchiveFile } from './archive/archiveDesign';
export { getBaseNameKey, getEntryLabel, type ArchiveEntry } from './archive/archiveEntry';
export { ArchiveError, type ArchiveErrorCode } from './archive/archiveError';
export {
  MAX_ARCHIVE_BYTE_SIZE,
  MAX_ENTRY_COUNT,
  MAX_INFLATED_BYTE_SIZE,
} from './archive/archiveLimits';
export { compareSidecarNames } from './archive/attachSidecars';
export { createCheckpoint } from './archive/checkpoint';
export { choosePreferredFile } from './archive/rankFiles';
export { readArchiveEntry, scanArchive } from './archive/scanArchive';
export { isZipArchive } from './archive/zipDirectory';
export { DesignReadError, type DesignReadErrorCode } from './reading/designReadError';
export { MAX_COMMAND_COUNT, MAX_FILE_BYTE_SIZE, MAX_SIDE_MM } from './reading/limits';
export { readDesign, type DesignReadResult } from './reading/readDesign';
export { summarizeDesign } from './reading/summarizeDesign';
export { COLOR_SIDECAR_EXTENSIONS, parseFileName, type FileNameParts } from './registry/fileNames';
export type { FormatId } from './registry/formatEntry';
export { getFormat, listFormats } from './registry/formats';
export { applyColorSidecar } from './sidecars/applyColorSidecar';
export { isColorSidecarName, readColorSidecar } from './sidecars/readColorSidecar';
export { DesignWriteError, type ExceededLimit } from './writing/designWriteError';
export { isWritableFormatId, listExportFormats, type ExportFormat } from './writing/exportFormats';
export { listExportWarnings, type ExportWarning } from './writing/exportWarnings';
export { sanitizeMachineFileName } from './writing/machineFileName';
export {
  findMachine,
  getPreferredExportFormatId,
  listMachines,
  type Machine,
} from './writing/machines';
export { verifyExport } from './writing/verifyExport';
export { writeDesign } from './writing/writeDesign';
export type { WriteOptions } from './writing/writeOptions';
