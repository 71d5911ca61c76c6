import {
  FilterMode,
  ImageShader,
  MipmapMode,
  Rect,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/** Stretches `image` over `rect`. Skia's `<Image>` would ignore the mipmaps on the phone. */
export function ImageRect({ image, rect }: { image: SkImage; rect: SkRect }): ReactElement {
  return (
    <Rect rect={rect} antiAlias={false}>
      <ImageShader image={image} rect={rect} fit="fill" tx="clamp" ty="clamp" sampling={SAMPLING} />
    </Rect>
  );
}
