import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { InboxTab, postEvents } from "./support/InboxTab";

/** Writes to storage are throttled, so a reload could otherwise come before the last one. */
async function waitForStoredChangeCount(page: Page, changeCount: number) {
  await page.waitForFunction(
    (count) => JSON.parse(localStorage["watchpost.pendingChanges"]).value.queue.length === count,
    changeCount,
  );
}

test.beforeEach(async ({ page, phone, site }) => {
  await site.postEvent({ type: "running", cameraName: "Loading dock" });
  await site.postEvent({ type: "zone_enter", cameraName: "North fence" });
  await phone.signIn(site.operator);
  await expect(page.getByText("Live · 2 unread")).toBeVisible();
});

test.describe("a second phone of the same user", () => {
  test.beforeEach(async ({ secondPhone, site }) => {
    await secondPhone.signIn(site.operator);
    await expect(secondPhone.page.getByText("Live · 2 unread")).toBeVisible();
  });

  test("receives a new message too", async ({ page, secondPhone, site }) => {
    await site.postEvent({ type: "no_helmet", cameraName: "Crane" });

    await expect(new InboxTab(page).getRow("Crane")).toBeVisible();
    await expect(new InboxTab(secondPhone.page).getRow("Crane")).toBeVisible();
  });

  test("shows a message as read once it is opened on the first", async ({ page, secondPhone }) => {
    await new InboxTab(page).getRow("North fence").click();

    await expect(new InboxTab(secondPhone.page).getRow("North fence")).toHaveAccessibleName(
      /^Read, /,
    );
    await expect(secondPhone.page.getByText("Live · 1 unread")).toBeVisible();
  });

  test("empties its Unread only list after Mark all read on the first", async ({
    page,
    secondPhone,
  }) => {
    await secondPhone.page.getByRole("checkbox", { name: "Unread only" }).click();

    await page.getByRole("button", { name: "Mark all read" }).click();
    await new InboxTab(page).confirmButton.click();

    await expect(secondPhone.page.getByText("No messages match these filters")).toBeVisible();
  });
});

test("offline changes are replayed in order after a reload", async ({ page, phone, site }) => {
  const inbox = new InboxTab(page);
  await phone.setNetworkType("none");
  await page.getByRole("button", { name: "Mark all read" }).click();
  await inbox.confirmButton.click();
  await expect(inbox.confirmButton).toBeHidden();
  await inbox.toggleRead("North fence");
  await waitForStoredChangeCount(page, 2);
  await site.postEvent({ type: "no_helmet", cameraName: "Crane" });

  await phone.launchApp();
  await expect(page.getByText("Offline · 1 unread")).toBeVisible();
  await phone.setNetworkType("wifi");

  await expect
    .poll(() => site.listMessages())
    .toMatchObject([
      { cameraName: "Crane", read: false },
      { cameraName: "North fence", read: false },
      { cameraName: "Loading dock", read: true },
    ]);
});

test("a reconnection leaves no gap after more than a page of messages", async ({
  page,
  phone,
  site,
}) => {
  const inbox = new InboxTab(page);
  await phone.setNetworkType("none");
  await expect(page.getByText("You're offline")).toBeVisible();
  await site.postEvent({ type: "no_helmet", cameraName: "Crane" });
  await postEvents(site, 55, { type: "person_detected" });

  await phone.setNetworkType("wifi");
  await expect(page.getByText("Live · 58 unread")).toBeVisible();
  await inbox.scrollUntilVisible("Loading dock");

  await expect(inbox.getRow("Crane")).toBeInViewport();
});
