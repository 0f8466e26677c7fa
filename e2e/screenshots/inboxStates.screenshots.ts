import { InboxTab, postEvents } from "../support/InboxTab";
import { expect, test } from "../support/screenshotFixtures";

const LIST_ROUTE = /:\d+\/messages\?/;

test("no messages and no cameras", async ({ page, phone, site, t, captureScreen }) => {
  await phone.signIn(site.operator);
  await expect(page.getByText(t("inbox:empty.noMessages.title"))).toBeVisible();
  await captureScreen("inbox-empty");

  await page.getByRole("button", { name: t("inbox:filters.cameras") }).click();
  await captureScreen("inbox-camera-sheet-empty");
});

test("loading", async ({ page, phone, site, captureScreen }) => {
  await page.route(LIST_ROUTE, () => undefined);
  await page.routeWebSocket(/\/ws$/, () => undefined);
  await phone.signIn(site.operator);
  await expect(page.getByRole("progressbar")).toBeVisible();
  await captureScreen("inbox-loading");
});

test("nothing cached", async ({ page, phone, site, t, captureScreen }) => {
  await page.route(LIST_ROUTE, (route) => route.abort());
  await phone.signIn(site.operator);
  await expect(page.getByText(t("inbox:empty.unreachable.title"))).toBeVisible();
  await captureScreen("inbox-load-failed");

  await phone.setNetworkType("none");
  await expect(page.getByText(t("inbox:empty.offline.message"))).toBeVisible();
  await captureScreen("inbox-offline-empty");
});

test("failed next page", async ({ page, phone, site, t, captureScreen }) => {
  await postEvents(site, 51, { type: "person_detected", cameraName: "Main entrance" });
  await page.route(/\/messages\?.*cursor=/, (route) => route.abort());
  await phone.signIn(site.operator);
  await new InboxTab(page).scrollUntilVisible(t("inbox:list.nextPageFailed"));
  await captureScreen("inbox-next-page-failed");
});
