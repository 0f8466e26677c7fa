import { expect, test } from "./support/fixtures";
import { InboxTab, postEvents } from "./support/InboxTab";
import { TestSite } from "./support/TestSite";

test("the Critical chip shows exactly the 3 critical messages of 8", async ({
  page,
  phone,
  site,
}) => {
  const inbox = new InboxTab(page);
  await postEvents(site, 3, { type: "no_helmet", severity: "critical" });
  await postEvents(site, 5, { type: "person_detected", severity: "info" });
  await phone.signIn(site.operator);
  await expect(page.getByText("Live · 8 unread")).toBeVisible();

  await page.getByRole("checkbox", { name: "Critical" }).click();

  await expect(inbox.rows).toHaveText([/Critical/, /Critical/, /Critical/]);
});

test("Mark all read empties the Unread only list and the tab's badge", async ({
  page,
  phone,
  site,
}) => {
  await postEvents(site, 4, { type: "zone_enter" });
  await phone.signIn(site.operator);
  await expect(page.getByTestId("tab-Inbox")).toHaveAccessibleName("Inbox, 4 unread");

  await page.getByRole("checkbox", { name: "Unread only" }).click();
  await page.getByRole("button", { name: "Mark all read" }).click();
  await new InboxTab(page).confirmButton.click();

  await expect(page.getByText("No messages match these filters")).toBeVisible();
  await expect(page.getByTestId("tab-Inbox")).toHaveAccessibleName("Inbox");
});

test.describe("the camera filter", () => {
  test.beforeEach(async ({ page, phone, site }) => {
    await site.postEvent({ type: "running", cameraName: "Loading dock" });
    await site.postEvent({ type: "running", cameraName: "North fence" });
    await phone.signIn(site.operator);
    await page.getByRole("button", { name: "Cameras" }).click();
    await page.getByRole("checkbox", { name: "Loading dock" }).click();
    await page.getByRole("button", { name: "Show messages" }).click();
  });

  test("shows only that camera's messages", async ({ page }) => {
    await expect(new InboxTab(page).rows).toHaveText([/Loading dock/]);
  });

  test("limits Mark all read to that camera", async ({ page, site }) => {
    await page.getByRole("button", { name: "Mark all read" }).click();
    await new InboxTab(page).confirmButton.click();

    await expect
      .poll(() => site.listMessages())
      .toMatchObject([
        { cameraName: "North fence", read: false },
        { cameraName: "Loading dock", read: true },
      ]);
  });
});

test("a banner names an offline source until its next heartbeat", async ({
  page,
  phone,
  request,
}) => {
  const site = await TestSite.create(request, { memberCount: 1, isSourceOffline: true });
  const banner = page.getByRole("alert").filter({ hasText: "is offline" });
  await phone.signIn(site.operator);
  await expect(banner).toHaveText(/No contact since .*\d\d:\d\d/);

  await site.sendRequest(site.sourceToken, "POST", "/events/heartbeat");
  await phone.setAppState("background");
  await phone.setAppState("active");

  await expect(banner).toBeHidden();
});

test("the first message of a new day appears at the top of the list", async ({
  page,
  phone,
  site,
}) => {
  await postEvents(site, 10, { type: "running", occurredAt: Date.now() - 48 * 3_600_000 });
  await phone.signIn(site.operator);
  await expect(page.getByText("Live · 10 unread")).toBeVisible();

  await site.postEvent({ type: "no_helmet", cameraName: "Crane" });

  await expect(new InboxTab(page).getRow("Crane")).toBeInViewport({ ratio: 1 });
});

test.describe("a scrolled list", () => {
  test.beforeEach(async ({ page, phone, site }) => {
    await postEvents(site, 6, { type: "running" });
    await site.postEvent({ type: "running", cameraName: "Loading dock" });
    await postEvents(site, 6, { type: "running" });
    await phone.signIn(site.operator);
    await expect(page.getByText("Live · 13 unread")).toBeVisible();
    await new InboxTab(page).scrollTo(500);
  });

  test("does not move when messages arrive", async ({ page, site }) => {
    const inbox = new InboxTab(page);
    const boxBefore = await inbox.getRow("Loading dock").boundingBox();

    await postEvents(site, 2, { type: "no_helmet" });

    await expect(inbox.newMessagesButton).toContainText("2 new messages");
    expect(await inbox.getRow("Loading dock").boundingBox()).toEqual(boxBefore);
  });

  test("does not move when more than a page arrived in the background", async ({
    page,
    phone,
    site,
  }) => {
    const inbox = new InboxTab(page);
    const boxBefore = await inbox.getRow("Loading dock").boundingBox();
    await phone.setAppState("background");
    await postEvents(site, 55, { type: "person_detected" });

    await phone.setAppState("active");

    await expect(inbox.newMessagesButton).toContainText("55 new messages");
    expect(await inbox.getRow("Loading dock").boundingBox()).toEqual(boxBefore);
  });

  test("shows a new message when its button is pressed", async ({ page, site }) => {
    const inbox = new InboxTab(page);
    await site.postEvent({ type: "no_helmet", cameraName: "Crane" });

    await inbox.newMessagesButton.click();

    await expect(inbox.getRow("Crane")).toBeInViewport({ ratio: 1 });
  });
});
