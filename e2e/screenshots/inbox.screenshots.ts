import { InboxTab, postEvents } from "../support/InboxTab";
import { expect, test } from "../support/screenshotFixtures";
import { TestSite } from "../support/TestSite";

const LONG_CAMERA_NAME = "North-east perimeter thermal camera above the secondary delivery gate "
  .repeat(2)
  .slice(0, 100);

const EVENTS = [
  { minutesAgo: 1_500, type: "report_ready", reportKind: "heatmap" },
  { minutesAgo: 1_450, type: "hand_raised", frames: ["hand_raised_1.jpg"] },
  { minutesAgo: 75, type: "person_detected", frames: ["person_detected_1.jpg"] },
  { minutesAgo: 41, type: "zone_dwell", frames: ["zone_dwell_1.jpg"] },
  { minutesAgo: 18, type: "person_down", frames: ["person_down_1.jpg", "person_down_2.jpg"] },
  { minutesAgo: 6, type: "zone_enter", frames: ["zone_enter_1.jpg", "zone_enter_2.jpg"] },
  { minutesAgo: 2, type: "no_helmet", frames: ["no_helmet_1.jpg", "no_helmet_2.jpg"] },
];

async function postSampleEvents(site: TestSite) {
  for (const { minutesAgo, ...event } of EVENTS) {
    await site.postEvent({ ...event, occurredAt: Date.now() - minutesAgo * 60_000 });
  }
}

test.describe("with messages", () => {
  test.beforeEach(async ({ page, phone, site, t }) => {
    await postSampleEvents(site);
    await phone.signIn(site.operator);
    await expect(page.getByText(`${t("inbox:status.live")} · ${EVENTS.length}`)).toBeVisible();
  });

  test("list, filters and dialog", async ({ page, t, captureScreen }) => {
    await captureScreen("inbox-list");

    await page.getByRole("checkbox", { name: t("events:severity.critical") }).click();
    await captureScreen("inbox-critical");

    await page.getByRole("button", { name: t("inbox:filters.types") }).click();
    await page.getByRole("checkbox", { name: t("events:type.no_helmet") }).click();
    await page.getByRole("checkbox", { name: t("events:type.zone_enter") }).click();
    await captureScreen("inbox-type-sheet");

    await page.getByRole("button", { name: t("inbox:filters.showMessages") }).click();
    await page.getByRole("checkbox", { name: t("inbox:filters.unreadOnly") }).click();
    await page.getByRole("button", { name: t("inbox:markAllRead.button") }).click();
    await captureScreen("inbox-mark-all-read");

    await new InboxTab(page).confirmButton.click();
    await expect(page.getByText(t("inbox:empty.noMatches.title"))).toBeVisible();
    await captureScreen("inbox-no-matches");
  });

  test("new messages while scrolled", async ({ page, site, t, captureScreen }) => {
    const inbox = new InboxTab(page);
    // A push banner would cover the header.
    await page.route("**/dev/pushes*", (route) => route.fulfill({ json: [] }));
    await inbox.scrollTo(400);
    await postEvents(site, 2, { type: "running" });
    await expect(inbox.newMessagesButton).toContainText(t("inbox:list.newMessages", { count: 2 }));
    await captureScreen("inbox-new-messages");
  });

  test("offline", async ({ page, phone, t, captureScreen }) => {
    await phone.setNetworkType("none");
    await expect(page.getByText(t("inbox:connection.offline"))).toBeVisible();
    await captureScreen("inbox-offline");

    await new InboxTab(page).scrollUntilVisible(t("inbox:list.cacheEnd"));
    await captureScreen("inbox-offline-end");
  });

  test("unreachable server with an unsent change", async ({ page, phone, t, captureScreen }) => {
    await page.route(/:\d+\/messages/, (route) => route.abort());
    await phone.setNetworkType("cellular");
    await expect(page.getByText(t("inbox:connection.unreachable"))).toBeVisible();
    const inbox = new InboxTab(page);
    await inbox.toggleRead("Construction yard");
    await inbox.scrollTo(0);
    await captureScreen("inbox-unreachable");
  });
});

test("offline source, snooze, handled rows and no pushes", async ({
  page,
  phone,
  request,
  t,
  captureScreen,
}) => {
  const site = await TestSite.create(request, { memberCount: 2, isSourceOffline: true });
  const offlineSites = await site.sendRequest(site.operator.accessToken, "GET", "/sites");
  // The events below bring the source back online, so the app receives the earlier response.
  await page.route("**/sites", async (route) => route.fulfill({ json: await offlineSites.json() }));
  await postSampleEvents(site);
  const [helmetAlert, zoneAlert, , dockAlert] = await site.listMessages();
  const sendRequest = site.sendRequest.bind(site, site.operator.accessToken);
  await sendRequest("POST", `/messages/${helmetAlert.id}/read`);
  await sendRequest("POST", `/messages/${helmetAlert.id}/resolution`, { outcome: "resolved" });
  await sendRequest("POST", `/messages/${zoneAlert.id}/resolution`, { outcome: "false_alarm" });
  await sendRequest("PUT", `/snoozes/${dockAlert.cameraId}`, { durationMinutes: 120 });
  await site.postEvent({ type: "report_ready", reportKind: "traffic" });

  await phone.signIn(site.operator);
  await phone.setPushPermission("denied");
  await expect(page.getByText(t("inbox:status.pushOff"))).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(2);
  await captureScreen("inbox-triage");

  await new InboxTab(page).scrollTo(300);
  await captureScreen("inbox-handled-rows");
});

test("long camera name, portrait image and many cameras", async ({
  page,
  phone,
  site,
  t,
  captureScreen,
}) => {
  for (let aisleNumber = 1; aisleNumber <= 9; aisleNumber++) {
    await site.postEvent({ type: "running", cameraName: `Warehouse aisle ${aisleNumber}` });
  }
  await postEvents(site, 2, {
    type: "no_helmet",
    frames: ["no_helmet_3.jpg"],
    cameraName: LONG_CAMERA_NAME,
  });
  await phone.signIn(site.operator);
  await expect(page.getByText(`${t("inbox:status.live")} · 11`)).toBeVisible();
  await captureScreen("inbox-long-camera-name");

  await page.getByRole("button", { name: t("inbox:filters.cameras") }).click();
  await page.getByRole("checkbox", { name: LONG_CAMERA_NAME }).click();
  await captureScreen("inbox-camera-sheet");

  await page.getByLabel(t("inbox:cameras.search")).fill("roof");
  await captureScreen("inbox-camera-sheet-no-matches");
});
