// Runs in Chromium, because the renderer's shaders need a GPU surface.
import { Skia } from '@shopify/react-native-skia';
import { createRenderer, DEFAULT_FABRIC_HEX } from '@tambour/renderer';
import type { StitchPattern } from '@tambour/pattern';

const SURFACE_SIZE_PX = 2048;

const renderer = createRenderer(() => {
  const surface = Skia.Surface.MakeOffscreen(SURFACE_SIZE_PX, SURFACE_SIZE_PX);
  if (surface === null) throw new Error('MakeOffscreen returned null; WebGL is unavailable.');
  return surface;
});

function renderPatternPng(pattern: StitchPattern, sizePx: number): Promise<Uint8Array> {
  return renderer.renderPng({
    source: { kind: 'stitches', pattern, threadHexes: pattern.threads.map(({ hex }) => hex) },
    fabricHex: DEFAULT_FABRIC_HEX,
    sizePx,
    priority: 'interactive',
  });
}

export interface ThreadPageGlobals {
  renderPatternPng: typeof renderPatternPng;
}

Object.assign(globalThis, { renderPatternPng } satisfies ThreadPageGlobals);
