import type { Camera } from '@tambour/renderer';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';

/** The length in design space that measures `lengthPt` on screen at every zoom. */
export function useScreenLengthMm(
  camera: SharedValue<Camera>,
  lengthPt: number,
): DerivedValue<number> {
  return useDerivedValue(() => lengthPt / camera.get().scale);
}
