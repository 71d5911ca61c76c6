import type { Page } from '@playwright/test';

/** Chooses the hoop whose label is `hoopLabel` in an open hoop picker. */
export async function selectHoop(page: Page, hoopLabel: string): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${hoopLabel},`) }).click();
}
