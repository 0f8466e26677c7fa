import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

import { i18n } from "@/locales/i18n";

import { expect, test as base } from "./fixtures";

interface ScreenshotFixtures {
  /** Translates a key such as "inbox:title" into the project's language. */
  t: TFunction;
  /** Saves .output/screenshots/<language>/<name>.png and checks the page with axe. */
  captureScreen: (name: string, options?: { fullPage: boolean }) => Promise<void>;
}

async function waitForImagesAndTransitions(page: Page) {
  await page.waitForLoadState();
  await page.waitForFunction(() =>
    [...document.images].every((image) => {
      // A lazy image outside the screen would never complete.
      image.loading = "eager";
      return image.complete;
    }),
  );
  // Reanimated drives its transitions from JavaScript, so there is no animation to await.
  await page.waitForTimeout(400);
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // Phones scroll by touch and by screen reader gestures, not by keyboard focus.
    .disableRules("scrollable-region-focusable")
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export const test = base.extend<ScreenshotFixtures>({
  t: async ({ locale }, provide) => provide(i18n.getFixedT(locale!)),

  captureScreen: async ({ page, locale }, provide) => {
    await provide(async (name, options) => {
      await waitForImagesAndTransitions(page);
      await page.screenshot({ path: `.output/screenshots/${locale}/${name}.png`, ...options });
      expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    });
  },
});

export { expect };
