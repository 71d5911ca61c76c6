import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
}

/**
 * Emulates the system's text size, which react-native-web lacks. Like the phone, it honors
 * `maxFontSizeMultiplier`, which it reads from the React element that rendered the text.
 */
export async function applyTextScale(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"], input')) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.fontSize ??= fontSize;
      element.dataset.lineHeight ??= lineHeight;

      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$')) ?? '';
      let fiber = (Reflect.get(element, fiberKey) ?? null) as Fiber | null;
      while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined)
        fiber = fiber.return;
      const multiplier = Math.min(scale, fiber?.memoizedProps?.maxFontSizeMultiplier ?? scale);

      element.style.fontSize = `${parseFloat(element.dataset.fontSize) * multiplier}px`;
      element.style.lineHeight = `${parseFloat(element.dataset.lineHeight) * multiplier}px`;
    }
  }, textScale);
}
