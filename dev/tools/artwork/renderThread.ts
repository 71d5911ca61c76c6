import { chromium, type Page } from '@playwright/test';
import type { StitchPattern } from '@tambour/pattern';
import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromium } from '../findChromium';
import type { ThreadPageGlobals } from './threadPage';

async function loadCanvasKit(page: Page): Promise<void> {
  const scriptPath = require.resolve('canvaskit-wasm/full');
  const wasmBase64 = readFileSync(scriptPath.replace(/js$/, 'wasm'), 'base64');
  await page.addScriptTag({ path: scriptPath });
  await page.evaluate(`CanvasKitInit({ locateFile: () => 'data:application/wasm;base64,${wasmBase64}' })
    .then((canvasKit) => { globalThis.CanvasKit = canvasKit; })`);
}

async function bundleThreadPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'threadPage.ts')],
    bundle: true,
    write: false,
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    loader: { '.js': 'jsx' },
    // Optional peers and asset loading, which Skia requires lazily and the renderer never calls.
    external: ['react-native-reanimated', 'react-native-worklets', 'react-native-web/Libraries/*'],
    define: { global: 'globalThis', __DEV__: 'false' },
  });
  return outputFiles[0].text;
}

/** Draws each pattern on cream fabric with the app's renderer, as a square PNG. */
export async function renderThreadPngs(
  patterns: readonly StitchPattern[],
  sizePx: number,
): Promise<Buffer[]> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await loadCanvasKit(page);
    await page.addScriptTag({ content: await bundleThreadPage() });
    const pngs = patterns.map((pattern) =>
      page.evaluate(
        (request) =>
          (globalThis as unknown as ThreadPageGlobals).renderPatternPng(
            request.pattern,
            request.sizePx,
          ),
        { pattern, sizePx },
      ),
    );
    return (await Promise.all(pngs)).map((bytes) => Buffer.from(bytes));
  } finally {
    await browser.close();
  }
}
