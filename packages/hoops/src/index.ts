export {
  findRealSewingField,
  MAX_HOOP_LENGTH_MM,
  MIN_HOOP_LENGTH_MM,
  parseHoopLength,
} from './customHoop';
export { getFitAdvice, type FitAdvice } from './fitAdvice';
export {
  createFitOutline,
  createSizeOutline,
  rotateFitOutline,
  type FitOutline,
} from './fitOutline';
export { formatExcess } from './formatExcess';
export { listHoops, type Hoop, type HoopShape } from './hoop';
export { checkHoopFit, checkOutlineFit, type HoopFitResult, type HoopFitVerdict } from './hoopFit';
