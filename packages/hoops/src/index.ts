export * from './customHoop';
export * from './fitAdvice';
export { createFitOutline, createSizeOutline, rotateFitOutline } from './fitOutline';
export type { FitOutline } from './fitOutline';
export * from './formatExcess';
export * from './hoop';
export * from './hoopFit';
