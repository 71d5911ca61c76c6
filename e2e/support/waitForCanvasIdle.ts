import { expect, type Page } from '@playwright/test';

/** Waits until a visible canvas shows its sharp image. Returns at once when there is no canvas. */
export async function waitForCanvasIdle(page: Page): Promise<void> {
  await expect(page.locator('[data-testid="design-canvas"][aria-busy="true"]:visible')).toHaveCount(
    0,
  );
}
