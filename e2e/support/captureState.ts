import type { Page } from '@playwright/test';
import path from 'node:path';

import { applyTextScale } from './applyTextScale';
import { waitForCanvasIdle } from './waitForCanvasIdle';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const LAYOUT_DELAY_MS = 400;

const VARIANTS = {
  light: { width: 390, height: 844, colorScheme: 'light', textScale: 1 },
  dark: { width: 390, height: 844, colorScheme: 'dark', textScale: 1 },
  'large-text': { width: 390, height: 844, colorScheme: 'light', textScale: 2 },
  small: { width: 320, height: 568, colorScheme: 'light', textScale: 1 },
  landscape: { width: 844, height: 390, colorScheme: 'dark', textScale: 1 },
  tablet: { width: 1024, height: 768, colorScheme: 'light', textScale: 1 },
} as const;

type VariantName = keyof typeof VARIANTS;

const selectedVariants = (process.env.SCREENSHOT_VARIANTS?.split(',') ??
  Object.keys(VARIANTS)) as VariantName[];

/** Writes `screenshots/<stateName>.<variant>.png` for each variant, or those in SCREENSHOT_VARIANTS. */
export async function captureState(page: Page, stateName: string): Promise<void> {
  for (const variantName of selectedVariants) {
    await applyVariant(page, variantName);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await waitForCanvasIdle(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${stateName}.${variantName}.png`) });
  }
  await applyVariant(page, 'light');
}

async function applyVariant(page: Page, variantName: VariantName): Promise<void> {
  const { width, height, colorScheme, textScale } = VARIANTS[variantName];
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await applyTextScale(page, textScale);
}
