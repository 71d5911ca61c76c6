// Runs in Chromium, because the renderer's shaders need a GPU surface.
import { createOffscreenSurface, createRenderer, DEFAULT_FABRIC_HEX } from '@tambour/renderer';
import type { StitchPattern } from '@tambour/pattern';

const renderer = createRenderer(createOffscreenSurface);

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
