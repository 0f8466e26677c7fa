import { expect, test as base } from "../support/screenshotFixtures";

const NO_HELMET_FRAMES = ["no_helmet_1.jpg", "no_helmet_2.jpg", "no_helmet_3.jpg"];
const NO_HELMET_EVENT = { type: "no_helmet", frames: NO_HELMET_FRAMES };
const MESSAGE_ROUTE = /:\d+\/messages\/\d+$/;

const EVENTS = {
  "no-helmet": NO_HELMET_EVENT,
  "zone-entry": { type: "zone_enter", frames: ["zone_enter_1.jpg", "zone_enter_2.jpg"] },
  "one-image": { type: "person_detected", frames: ["person_detected_1.jpg"] },
  "portrait-image": { type: "no_helmet", frames: ["no_helmet_3.jpg", "no_helmet_1.jpg"] },
  "ten-images": { type: "person_down", frames: Array(10).fill("person_down_2.jpg") },
  "no-image": { type: "hand_raised", cameraName: "Warehouse aisle" },
  "long-names": {
    type: "zone_exit",
    frames: ["zone_exit_1.jpg"],
    cameraName: "North-east perimeter thermal camera above the secondary delivery gate "
      .repeat(2)
      .slice(0, 100),
  },
  "received-late": {
    type: "zone_dwell",
    frames: ["zone_dwell_1.jpg"],
    dwellSeconds: 385,
    occurredAt: Date.now() - 25 * 60_000,
  },
  report: { type: "report_ready", frames: ["report_heatmap.jpg"], webUrl: "https://example.com/" },
};

const test = base.extend<{ openMessage: (event: object) => Promise<void> }>({
  openMessage: async ({ page, phone, site, t }, provide) => {
    await provide(async (event) => {
      await site.postEvent(event);
      await phone.signIn(site.operator);
      await page.getByTestId("message-row").click();
      await expect(page.getByLabel(t("detail:actions.markUnread"), { exact: true })).toBeVisible();
    });
  },
});

for (const [name, event] of Object.entries(EVENTS)) {
  test(`Message detail: ${name}`, async ({ openMessage, captureScreen }) => {
    await openMessage(event);
    await captureScreen(`detail-${name}`);
  });
}

test("Message detail: handling", async ({ page, t, openMessage, captureScreen }) => {
  await openMessage(NO_HELMET_EVENT);
  await page.getByRole("button", { name: t("detail:actions.markHandled") }).click();
  await page.getByLabel(t("detail:resolution.note")).fill("Helmet is back on.");
  await captureScreen("detail-resolution-sheet");

  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("detail:resolution.title") })
    .click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen("detail-handled");
});

test("Message detail: snoozing", async ({ page, t, openMessage, captureScreen }) => {
  const twoHours = page.getByRole("button", { name: t("detail:snooze.duration.120") });
  await openMessage(EVENTS["one-image"]);
  await page.getByLabel(t("detail:snooze.title", { cameraName: "Loading dock" })).click();
  await captureScreen("detail-snooze-sheet");

  await page.route("**/snoozes/*", (route) => route.abort(), { times: 1 });
  await twoHours.click();
  await expect(page.getByText(t("detail:snooze.failed"))).toBeVisible();
  await captureScreen("detail-snooze-failed");

  await twoHours.click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await captureScreen("detail-snoozed");
});

test("Message detail: not loaded", async ({ page, phone, site, t, captureScreen }) => {
  await phone.signIn(site.operator);
  const pendingRoute = new Promise((resolve) => {
    void page.route(MESSAGE_ROUTE, (route) =>
      route.request().isNavigationRequest() ? route.continue() : resolve(route),
    );
  });
  await page.goto("/messages/999999999");
  const route = await pendingRoute;
  await captureScreen("detail-loading");

  await route.abort();
  await expect(page.getByText(t("detail:unavailable.failed.title"))).toBeVisible();
  await captureScreen("detail-failed");

  await phone.setNetworkType("none");
  await expect(page.getByText(t("detail:unavailable.offline.message"))).toBeVisible();
  await captureScreen("detail-offline");

  await page.unroute(MESSAGE_ROUTE);
  await phone.setNetworkType("wifi");
  await expect(page.getByText(t("detail:unavailable.notFound.title"))).toBeVisible();
  await captureScreen("detail-not-found");
});

test("Image viewer", async ({ page, t, viewport, openMessage, captureScreen }) => {
  await openMessage(NO_HELMET_EVENT);
  await page.getByLabel(t("detail:image.enlarge", { position: 1, total: 3 })).click();
  await captureScreen("viewer");

  await page.mouse.dblclick(viewport.width * 0.45, viewport.height * 0.51);
  await captureScreen("viewer-zoomed");

  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await page.getByLabel(t("detail:image.hideOverlay")).click();
  await captureScreen("viewer-landscape");
});

test("Images that fail to load", async ({ page, t, viewport, openMessage, captureScreen }) => {
  await page.route(/\/images\/.*full/, (route) => route.abort());
  await page.route(/\/images\/.*preview/, (route) => route.abort());
  await openMessage(NO_HELMET_EVENT);
  await captureScreen("detail-image-failed");

  await page.getByLabel(t("detail:image.label", { position: 1, total: 3 })).click();
  await captureScreen("viewer-failed");
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen("viewer-failed-landscape");
  await page.setViewportSize(viewport);

  await page.unroute(/\/images\/.*preview/);
  await page.getByRole("button", { name: t("common:tryAgain") }).click();
  await expect(page.getByText(t("detail:image.previewOnly"))).toBeVisible();
  await captureScreen("viewer-preview-only");
});
