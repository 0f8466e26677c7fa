import type { Route } from "@playwright/test";

import { expect, test } from "../support/screenshotFixtures";
import { createVideoFile, MEBIBYTE, UploadsTab } from "../support/UploadsTab";

const GATE = "gate-north-0108.mp4";
const DOCK = "dock-night-shift.mov";
const LOBBY = "lobby-friday-evening-camera-03-full-export.mp4";
const YARD = "yard-week-01.mp4";

test("empty list, source sheet and preparation", async ({ page, phone, site, captureScreen }) => {
  const uploads = await UploadsTab.open(phone, site);
  await captureScreen("uploads-empty");

  await uploads.pressButton(uploads.t("uploadVideo"));
  await captureScreen("uploads-source-sheet");
  await page.getByTestId("overlay-backdrop").click({ position: { x: 20, y: 200 } });

  await uploads.openPicker();
  await captureScreen("uploads-preparing");
});

test("a list in several states", async ({ phone, site, captureScreen }) => {
  const uploads = await UploadsTab.open(phone, site);
  await uploads.shareVideos(createVideoFile(YARD, 47 * MEBIBYTE));
  await uploads.waitForPercent(YARD, 100);
  await uploads.setSpeed("fast");
  await uploads.shareVideos(createVideoFile(LOBBY, 86 * MEBIBYTE));
  await uploads.waitForPercent(LOBBY, 5);
  await phone.selectControlOption("Disk", "full");
  await expect(uploads.getRow(LOBBY)).toContainText(uploads.t("state.failed"));
  await phone.selectControlOption("Disk", "free");
  await uploads.shareVideos(
    createVideoFile(GATE, 400 * MEBIBYTE),
    createVideoFile(DOCK, 3_480 * MEBIBYTE),
  );
  await uploads.waitForPercent(GATE, 15);
  await captureScreen("uploads-list");

  await uploads.swipeRow(YARD);
  await captureScreen("uploads-swipe-delete");
  await uploads.swipeRow(GATE);
  await captureScreen("uploads-swipe-cancel");
});

test("uploading, paused and cancelled", async ({ page, phone, site, t, captureScreen }) => {
  const uploads = await UploadsTab.open(phone, site);
  await uploads.setSpeed("fast");
  await phone.selectControlOption("Video duration", "long");
  await uploads.shareVideos(
    createVideoFile(GATE, 400 * MEBIBYTE),
    createVideoFile(DOCK, 860 * MEBIBYTE),
  );
  await uploads.getRow(DOCK).click();
  await captureScreen("upload-detail-queued");
  await uploads.pressButton(t("back"));

  await uploads.waitForPercent(GATE, 15);
  await uploads.getRow(GATE).click();
  await captureScreen("upload-detail-uploading");
  await uploads.pressButton(uploads.t("action.pause"));
  await captureScreen("upload-detail-paused");
  await uploads.pressButton(t("back"));

  await uploads.getRow(DOCK).click();
  await uploads.pressButton(uploads.t("action.cancel"));
  await captureScreen("upload-cancel-dialog");
  await uploads.pressButton(uploads.t("cancelDialog.confirm"));
  await captureScreen("upload-detail-cancelled");
  await uploads.pressButton(t("back"));

  await phone.selectControlOption("Part requests", "fail");
  await uploads.shareVideos(createVideoFile(YARD, 4_800 * MEBIBYTE));
  await expect(page.getByText(/\(2\D+5\)/)).toBeVisible();
  await captureScreen("uploads-other-states");
  await uploads.getRow(YARD).click();
  await captureScreen("upload-detail-retrying");
});

test("waiting for a connection and for Wi-Fi", async ({ page, phone, site, t, captureScreen }) => {
  const uploads = await UploadsTab.open(phone, site);
  await phone.openTab("Settings");
  await page.getByRole("switch", { name: t("settings:wifiOnly") }).click();
  await uploads.setSpeed("fast");
  await uploads.shareVideos(
    createVideoFile(GATE, 120 * MEBIBYTE),
    createVideoFile(DOCK, 860 * MEBIBYTE),
  );
  await uploads.waitForPercent(GATE, 20);

  for (const [networkType, name] of [
    ["none", "offline"],
    ["cellular", "wifi-only"],
  ] as const) {
    await phone.setNetworkType(networkType);
    await expect(uploads.getRow(GATE)).not.toContainText("/s");
    await captureScreen(`uploads-${name}`);
    await uploads.getRow(GATE).click();
    await captureScreen(`upload-detail-${name}`);
    await uploads.pressButton(t("back"));
  }
});

test("completing and completed", async ({ page, phone, site, captureScreen }) => {
  const uploads = await UploadsTab.open(phone, site);
  const pendingRoute = new Promise<Route>(
    (resolve) => void page.route("**/uploads/*/complete", resolve),
  );
  await phone.selectControlOption("Video duration", "long");
  await uploads.shareVideos(createVideoFile(YARD, 47 * MEBIBYTE));
  await uploads.getRow(YARD).click();
  const route = await pendingRoute;
  await captureScreen("upload-detail-completing");

  await route.continue();
  await expect(page.getByText(uploads.t("completion.title"))).toBeVisible();
  await captureScreen("upload-detail-completed");
});
