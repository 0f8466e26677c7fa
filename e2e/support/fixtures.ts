import { expect, test as base } from "@playwright/test";

import { Phone } from "./Phone";
import { TestSite } from "./TestSite";

interface Fixtures {
  site: TestSite;
  phone: Phone;
  /** Another phone, with storage and a push token of its own. */
  secondPhone: Phone;
}

export const test = base.extend<Fixtures>({
  site: async ({ request }, provide) => provide(await TestSite.create(request)),

  phone: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(new Phone(page));
    expect(uncaughtErrors).toEqual([]);
  },

  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(new Phone(await context.newPage()));
    await context.close();
  },
});

export { expect };
