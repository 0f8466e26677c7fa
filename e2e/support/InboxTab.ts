import { expect, type Page } from "@playwright/test";

import type { TestSite } from "./TestSite";

/** The Inbox of one page. Its locators do not depend on the language. */
export class InboxTab {
  constructor(private readonly page: Page) {}

  get rows() {
    return this.page.getByTestId("message-row");
  }

  get newMessagesButton() {
    return this.page.getByTestId("new-messages-button");
  }

  get confirmButton() {
    return this.page.getByTestId("confirm-mark-all-read");
  }

  /** FlashList recycles rows, so their order in the document is not their order on screen. */
  getRow(text: string) {
    return this.rows.filter({ hasText: text });
  }

  async toggleRead(text: string) {
    const row = this.getRow(text);
    const previousLabel = await row.getAttribute("aria-label");
    await row.hover();
    await this.page.mouse.down();
    await expect(row).not.toHaveAttribute("aria-label", previousLabel!);
    await this.page.mouse.up();
  }

  /** Resolves once the list has handled the scroll event. */
  async scrollTo(top: number) {
    await this.page.getByTestId("message-list").evaluate(async (list, scrollTop) => {
      list.scrollTop = scrollTop;
      await new Promise(requestAnimationFrame);
    }, top);
  }

  /** Scrolls to the end repeatedly, because the list grows as its rows are measured and loaded. */
  async scrollUntilVisible(text: string) {
    await expect(async () => {
      await this.scrollTo(1_000_000);
      await expect(this.page.getByText(text)).toBeInViewport({ timeout: 1_000 });
    }).toPass();
  }
}

export async function postEvents(
  site: TestSite,
  eventCount: number,
  event: Parameters<TestSite["postEvent"]>[0],
) {
  for (let index = 0; index < eventCount; index++) {
    await site.postEvent(event);
  }
}
