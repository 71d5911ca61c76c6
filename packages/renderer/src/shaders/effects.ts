import { Skia, type SkPaint, type SkRuntimeEffect } from '@shopify/react-native-skia';
import { convertHexToRgb } from '@tambour/pattern';

import { DENIM_HEX } from '../fabrics';
import { FABRIC_SOURCE } from './fabricSource';

const effectsBySource = new Map<string, SkRuntimeEffect>();

/** Compiles `source` on first use and keeps the effect for the app's lifetime. */
function getEffect(source: string): SkRuntimeEffect {
  const effect = effectsBySource.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (effect === null) throw new Error('RuntimeEffect.Make could not compile the shader source.');
  effectsBySource.set(source, effect);
  return effect;
}

export function getFabricEffect(): SkRuntimeEffect {
  return getEffect(FABRIC_SOURCE);
}

export function convertHexToUniform(hex: string): number[] {
  return convertHexToRgb(hex).map((channel) => channel / 255);
}

/** The fabric shader's uniforms, except `pixelsPerMm`. */
export function getFabricUniforms(fabricHex: string): { fabricColor: number[]; isTwill: number } {
  return { fabricColor: convertHexToUniform(fabricHex), isTwill: fabricHex === DENIM_HEX ? 1 : 0 };
}

/** Calls `draw` with a temporary paint. `uniforms` follow their declaration order in `source`. */
export function drawWithShader(
  source: string,
  uniforms: number[],
  draw: (paint: SkPaint) => void,
): void {
  const shader = getEffect(source).makeShader(uniforms);
  const paint = Skia.Paint();
  paint.setShader(shader);
  draw(paint);
  paint.dispose();
  shader.dispose();
}
