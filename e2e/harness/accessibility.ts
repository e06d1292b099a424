import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { underSystemBars } from './systemBars.ts';

/** The themes differ in their colours alone, so the other rules run once. */
const rulesByScheme = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

/** Checks that nothing on a screen of the app lies under the notch or the home bar, and that axe passes it. */
export async function expectAccessible(page) {
  await expect.poll(() => underSystemBars(page), 'under the notch or the home bar').toEqual([]);
  await expectNoViolations(page);
}

/** Checks that axe finds no serious or critical violation, in dark or in light. */
export async function expectNoViolations(page) {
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
