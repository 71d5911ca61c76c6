import { Fill, Shader } from '@shopify/react-native-skia';
import { getFabricEffect, getFabricUniforms, type Camera } from '@tambour/renderer';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

interface FabricLayerProps {
  camera: SharedValue<Camera>;
  fabricHex: string;
  pixelRatio: number;
}

export function FabricLayer({ camera, fabricHex, pixelRatio }: FabricLayerProps): ReactElement {
  const { fabricColor, isTwill } = useMemo(() => getFabricUniforms(fabricHex), [fabricHex]);
  const uniforms = useDerivedValue(() => ({
    fabricColor,
    isTwill,
    pixelsPerMm: camera.get().scale * pixelRatio,
  }));
  return (
    <Fill>
      <Shader source={getFabricEffect()} uniforms={uniforms} />
    </Fill>
  );
}
