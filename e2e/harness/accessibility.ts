import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Checks what is on screen with axe, in dark and in light, and allows no serious or critical violation. */
export async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    // Colours measured in the middle of a fade are wrong, so a failure is measured again.
    await expect(async () => {
      await page.evaluate(
        () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
      );
      const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
        );
      expect(serious, `in the ${colorScheme} theme`).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}
