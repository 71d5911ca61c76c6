import { Skia, type SkImage } from '@shopify/react-native-skia';

/** Null when `bytes` is not a decodable image. The caller disposes the result. */
export function decodeImage(bytes: Uint8Array): SkImage | null {
  // The native fromBytes ignores a view's offset, so it gets a buffer of its own.
  const data = Skia.Data.fromBytes(new Uint8Array(bytes));
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}
