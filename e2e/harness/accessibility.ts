import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** The themes differ in their colours alone, so the other rules run once. */
const rulesByScheme = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

/** Checks what is on screen with axe, in dark and in light, and allows no serious or critical violation. */
export async function expectAccessible(page) {
  for (const [colorScheme, rules] of Object.entries(rulesByScheme)) {
    await page.emulateMedia({ colorScheme });
    // Colours measured in the middle of a fade are wrong, so a failure is measured again.
    await expect(async () => {
      await page.evaluate(
        () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
      );
      // The app has no frames, and the default mode opens a second page for each run to gather their results.
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'], ...rules })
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
