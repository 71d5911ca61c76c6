import type { Page } from '@playwright/test';
import type { Point } from '@tambour/pattern';

import { getCanvasBox } from './canvasActions';
import { CHANNEL_COUNT, decodeScreenshot } from './decodeScreenshot';
import { waitForCanvasIdle } from './waitForCanvasIdle';

/** The pixels of one color, in page coordinates. */
interface ColorExtent {
  pixelCount: number;
  width: number;
  height: number;
  center: Point;
}

/** Each test accepts the whole shading range of a thread, and rejects the cream fabric. */
const COLOR_TESTS = {
  red: (red, green, blue) => red > 2 * Math.max(green, blue, 40),
  green: (red, green, blue) => green > 2 * Math.max(red, blue, 20),
  blue: (red, green, blue) => blue > 3 * Math.max(red, green, 30),
  black: (red, green, blue) =>
    Math.max(red, green, blue) < 110 && Math.abs(red - blue) + Math.abs(red - green) < 25,
} satisfies Record<string, (red: number, green: number, blue: number) => boolean>;

/** Measures a screenshot of the canvas, once it shows its sharp image. */
export async function measureColorExtent(
  page: Page,
  color: keyof typeof COLOR_TESTS,
): Promise<ColorExtent> {
  await waitForCanvasIdle(page);
  const box = await getCanvasBox(page);
  const { pixels, width } = await decodeScreenshot(await page.screenshot({ clip: box }));
  let [pixelCount, minX, minY, maxX, maxY] = [0, Infinity, Infinity, -Infinity, -Infinity];
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    if (!COLOR_TESTS[color](pixels[offset], pixels[offset + 1], pixels[offset + 2])) continue;
    const index = offset / CHANNEL_COUNT;
    const [x, y] = [index % width, Math.floor(index / width)];
    [minX, maxX] = [Math.min(minX, x), Math.max(maxX, x + 1)];
    [minY, maxY] = [Math.min(minY, y), Math.max(maxY, y + 1)];
    pixelCount++;
  }
  const center = { x: box.x + (minX + maxX) / 2, y: box.y + (minY + maxY) / 2 };
  return { pixelCount, width: maxX - minX, height: maxY - minY, center };
}
