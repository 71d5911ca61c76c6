import type { Locator } from '@playwright/test';
import { convertHexToRgb } from '@tambour/pattern';

import { CHANNEL_COUNT, decodeScreenshot } from './decodeScreenshot';

/** Per channel. Covers the shading of a fabric's weave. */
const CHANNEL_TOLERANCE = 32;

/** The fraction of the element's pixels, from 0 to 1, that have about the color `hex`. */
export async function measureColorFraction(locator: Locator, hex: string): Promise<number> {
  const { pixels } = await decodeScreenshot(await locator.screenshot());
  const rgb = convertHexToRgb(hex);
  let matchCount = 0;
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const isMatch = rgb.every(
      (value, channel) => Math.abs(pixels[offset + channel] - value) <= CHANNEL_TOLERANCE,
    );
    if (isMatch) matchCount++;
  }
  return matchCount / (pixels.length / CHANNEL_COUNT);
}
