import { expect, test } from './harness';

test("the API reference lists the routes, from the server's own files", async ({ page }) => {
  await page.goto('/docs');
  await page.getByText('Report battery readings').click();
  await expect(page.getByText('battery_pct').first()).toBeVisible();
});
