import { expect, test } from "@playwright/test";

import { AppDriver } from "../e2e/driver";
import { ACCOUNT_STATES } from "./accountStates";
import { LEARNING_STATES } from "./learningStates";
import { TAB_STATES } from "./tabStates";

const STATES = { ...TAB_STATES, ...LEARNING_STATES, ...ACCOUNT_STATES };
// The smaller one comes first, because what is scrolled into its view stays visible in the larger.
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const LAYOUT_DELAY_MS = 450;

for (const language of ["en", "de"] as const) {
  test.describe(language, () => {
    test.use({ locale: language, viewport: VIEWPORTS[0] });

    for (const [name, [url, reachState]] of Object.entries(STATES)) {
      test(`renders ${name} without an error`, async ({ page }) => {
        const app = new AppDriver(page, language);
        await app.openUrl(url);
        await reachState?.(app);

        for (const viewport of VIEWPORTS) {
          for (const colorScheme of ["light", "dark"] as const) {
            await page.setViewportSize(viewport);
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(LAYOUT_DELAY_MS);
            await page.waitForFunction(() =>
              [...document.images].every((image) => image.complete || image.loading === "lazy")
            );
            await page.screenshot({
              path: `screenshots/${language}-${viewport.width}-${colorScheme}/${name}.png`,
            });
          }
        }
        expect(await page.pageErrors()).toEqual([]);
      });
    }
  });
}
