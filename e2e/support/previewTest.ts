import { test as baseTest, expect } from '@playwright/test';

/** Opens the preview with an empty Library. A page error or a request to another host fails the test. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const violations: string[] = [];
    page.on('pageerror', (error) => violations.push(`Page error: ${error.message}`));
    await page.route(
      (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
      (route) => {
        violations.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    // Leaves Metro's sockets unconnected, so that saving a file does not reload a running test.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    await page.goto('/', { timeout: 240_000 });
    await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible({ timeout: 240_000 });
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export { expect };
