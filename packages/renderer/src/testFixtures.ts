import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import {
  createPatternFromCommands,
  createThread,
  type CommandLiteral,
  type StitchPattern,
} from '@tambour/pattern';

import { createRenderer, type Renderer } from './createRenderer';
import type { StitchSource } from './renderSource';

export const SURFACE_SIZE_PX = 64;

/** Renders on the CPU, which is slow: keep designs and images small. */
export function createTestRenderer(): Renderer {
  return createRenderer(() => Skia.Surface.Make(SURFACE_SIZE_PX, SURFACE_SIZE_PX)!);
}

/** A satin block 4 mm wide and 4 mm high, whose left edge is at `left` pattern units. */
export function createSatinBlock(left: number): CommandLiteral[] {
  return Array.from({ length: 21 }, (_, index) => [left + 40 * (index % 2), 2 * index]);
}

/** 12 × 4 mm: a block on the left, a 4 mm gap crossed by a jump, and a block on the right. */
export function createTwoBlockPattern(): StitchPattern {
  return createPatternFromCommands(
    [...createSatinBlock(0), 'colorChange', ['jump', 80, 0], ...createSatinBlock(80)],
    [createThread('#FF0000'), createThread('#0000FF')],
  );
}

export function createStitchSource(pattern: StitchPattern): StitchSource {
  return { kind: 'stitches', pattern, threadHexes: pattern.threads.map(({ hex }) => hex) };
}

export function decodeImage(imageBytes: Uint8Array): SkImage {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(imageBytes))!;
}

/** Unpremultiplied red, green, blue and alpha. */
export function readPixel(image: SkImage, x: number, y: number): number[] {
  const info = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  return [...image.readPixels(Math.floor(x), Math.floor(y), info)!];
}

/** The strongest channel of a pixel, or `transparent` when it is less than half opaque. */
export function getDominantColor(image: SkImage, x: number, y: number): string {
  const [red, green, blue, alpha] = readPixel(image, x, y);
  if (alpha < 128) return 'transparent';
  return ['red', 'green', 'blue'][[red, green, blue].indexOf(Math.max(red, green, blue))];
}
