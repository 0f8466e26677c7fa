import type { TFunction } from "i18next";

import type { Phone } from "../support/Phone";
import { expect, test } from "../support/screenshotFixtures";
import type { TestSite } from "../support/TestSite";
import { API_URL } from "../support/urls";

function openNotificationSettings({ page }: Phone, t: TFunction) {
  return page.getByRole("button", { name: t("settings:notificationSettings") }).click();
}

function openSnoozedCameras({ page }: Phone, t: TFunction) {
  return page.getByRole("button", { name: t("settings:snoozes.title") }).click();
}

async function snoozeNewCamera(site: TestSite, cameraName: string, durationMinutes: number) {
  await site.postEvent({ type: "running", cameraName });
  const [{ cameraId }] = await site.listMessages();
  await site.sendRequest(site.operator.accessToken, "PUT", `/snoozes/${cameraId}`, {
    durationMinutes,
  });
}

test("Notification settings", async ({ phone, page, site, t, captureScreen }) => {
  const helmetSwitch = page.getByRole("switch", { name: t("events:type.no_helmet") });
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await page.getByRole("switch", { name: t("settings:pushNotifications") }).click();
  await openNotificationSettings(phone, t);
  await captureScreen("notification-settings-push-off");

  await page.getByRole("button", { name: t("settings:notifications.paused.action") }).click();
  await captureScreen("notification-settings");

  await phone.setPushPermission("denied");
  await captureScreen("notification-settings-permission-denied");
  await phone.setPushPermission("granted");

  await phone.setNetworkType("none");
  await expect(page.getByText(t("settings:offline.text"))).toBeVisible();
  await helmetSwitch.click();
  await expect(page.getByText(t("settings:saveFailed"))).toBeVisible();
  await captureScreen("notification-settings-offline");
});

test("Notification settings: not loaded", async ({ phone, page, site, t, captureScreen }) => {
  await page.route(`${API_URL}/preferences`, (route) => route.fulfill({ status: 503 }));
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await expect(page.getByText(t("settings:pushLoadFailed"))).toBeVisible();
  await captureScreen("settings-load-error");

  await openNotificationSettings(phone, t);
  await captureScreen("notification-settings-error");

  await page.route(`${API_URL}/preferences`, () => undefined);
  await page.getByRole("button", { name: t("tryAgain") }).click();
  await captureScreen("notification-settings-loading");
});

test("Snoozed cameras", async ({ phone, page, site, t, captureScreen }) => {
  await snoozeNewCamera(site, "Loading dock", 30);
  await snoozeNewCamera(site, "North fence, second mast by the substation", 480);
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await openNotificationSettings(phone, t);
  await openSnoozedCameras(phone, t);
  await captureScreen("snoozed-cameras");

  await phone.setNetworkType("none");
  await expect(
    page.getByRole("alert").filter({ hasText: t("settings:offline.text") }),
  ).toBeVisible();
  await captureScreen("snoozed-cameras-offline");
});

test("Snoozed cameras: none", async ({ phone, page, site, t, captureScreen }) => {
  await page.route(`${API_URL}/snoozes`, (route) => route.fulfill({ status: 503 }));
  await phone.signIn(site.operator);
  await phone.openTab("Settings");
  await openNotificationSettings(phone, t);
  await openSnoozedCameras(phone, t);
  await expect(page.getByText(t("settings:snoozes.loadFailed"))).toBeVisible();
  await captureScreen("snoozed-cameras-error");

  await page.route(`${API_URL}/snoozes`, async (route) => {
    await captureScreen("snoozed-cameras-loading");
    await route.continue();
  });
  await page.getByRole("button", { name: t("tryAgain") }).click();
  await expect(page.getByText(t("settings:snoozes.empty.title"))).toBeVisible();
  await captureScreen("snoozed-cameras-empty");
});
