export * from './createRenderer';
export { DEFAULT_FABRIC_HEX, FABRIC_PRESETS, type FabricPreset } from './fabrics';
export type { RenderPriority } from './renderQueue';
export * from './renderSource';
