export {
  convertScreenToDesign,
  getFitCamera,
  panCamera,
  zoomCamera,
  type Camera,
  type CameraLayout,
} from './camera';
export { createRenderer, type Renderer } from './createRenderer';
export { decodeImage } from './decodeImage';
export { DEFAULT_FABRIC_HEX, FABRIC_PRESETS, type FabricPreset } from './fabrics';
export { convertPatternToDesign, getRegionRectMm, getSquareSideMm } from './region';
export { getSourceSizeMm, type RenderSource, type StitchSource } from './renderSource';
export type { Scene } from './scene/scene';
export {
  EMPTY_SCENE_FRAME,
  type SceneFrame,
  type SceneStatus,
  type StitchLayerFrame,
} from './scene/sceneFrame';
export type { Viewport } from './scene/viewportRegion';
export { getFabricEffect, getFabricUniforms } from './shaders/effects';
export { createOffscreenSurface, type RegionImage } from './surface';
