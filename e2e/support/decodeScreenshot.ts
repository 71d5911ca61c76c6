import sharp from 'sharp';

export const CHANNEL_COUNT = 3;

/** The red, green and blue bytes of each pixel, row by row. */
export async function decodeScreenshot(
  pngBytes: Buffer,
): Promise<{ pixels: Buffer; width: number }> {
  const { data, info } = await sharp(pngBytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width };
}
