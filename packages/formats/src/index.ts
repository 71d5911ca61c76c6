export * from './archive';
export { DesignReadError, type DesignReadErrorCode } from './reading/designReadError';
export { MAX_COMMAND_COUNT, MAX_FILE_BYTE_SIZE, MAX_SIDE_MM } from './reading/limits';
export { readDesign, type DesignReadResult } from './reading/readDesign';
export { summarizeDesign } from './reading/summarizeDesign';
export {
  COLOR_SIDECAR_EXTENSIONS,
  getFormat,
  listFormats,
  splitFileName,
  type ColorSupport,
  type FileNameParts,
  type FormatEntry,
  type FormatId,
} from './registry';
export * from './sidecars';
export * from './writing';
