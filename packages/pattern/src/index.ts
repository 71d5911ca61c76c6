export {
  analyzeStitches,
  LONG_STITCH_MM,
  MAX_STITCH_MARKER_COUNT,
  SHORT_STITCH_MM,
  type StitchAnalysis,
} from './analyzeStitches';
export { getBoundsCenter, getSizeMm, type Point, type SizeMm } from './bounds';
export { createPattern } from './createPattern';
export { createPatternFromCommands, type CommandLiteral } from './createPatternFromCommands';
export {
  estimateSewing,
  formatDuration,
  formatThreadLength,
  type SewingEstimate,
} from './estimateSewing';
export { convertHexToRgb, convertRgbToHex, isDarkColor, parseHexColor } from './hexColor';
export { addQuarterTurn, rotatePattern, rotateSize, type RotationDegrees } from './rotatePattern';
export { decodeStitchCache, encodeStitchCache } from './stitchCache';
export {
  CommandKind,
  UNITS_PER_MM,
  type Bounds,
  type CommandArrays,
  type MachineFunction,
  type MetadataKey,
  type PatternMetadata,
  type PatternThread,
  type StitchPattern,
} from './stitchPattern';
export { createThread, isStopBlock, MACHINE_FUNCTION_LABELS } from './thread';
export {
  formatCount,
  formatLength,
  formatQuantity,
  formatSize,
  MM_PER_INCH,
  type Units,
} from './units';
