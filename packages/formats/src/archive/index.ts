export { hasOwnColors, type ArchiveDesign, type ArchiveFile } from './archiveDesign';
export { getBaseNameKey, getEntryLabel, type ArchiveEntry } from './archiveEntry';
export { ArchiveError, type ArchiveErrorCode } from './archiveError';
export { MAX_ARCHIVE_BYTE_SIZE, MAX_ENTRY_COUNT, MAX_INFLATED_BYTE_SIZE } from './archiveLimits';
export { compareSidecarNames } from './attachSidecars';
export { createCheckpoint } from './checkpoint';
export { choosePreferredFile } from './rankFiles';
export { readArchiveEntry, scanArchive } from './scanArchive';
export { isZipArchive } from './zipDirectory';
