import { randomBytes } from "node:crypto";

import { expect, test } from "./support/fixtures";
import { createVideoFile, MEBIBYTE, UploadsTab } from "./support/UploadsTab";
import { API_URL } from "./support/urls";

test("a 6 GB video shows the size limit and creates no upload", async ({ page, phone, site }) => {
  const uploads = await UploadsTab.open(phone, site);

  await uploads.pickVideo(createVideoFile("week.mp4", 6 * 1024 * MEBIBYTE));

  await expect(page.getByText("“week.mp4” is over the 5 GB limit")).toBeVisible();
  await uploads.pressButton("OK");
  await expect(page.getByText("No uploads yet")).toBeVisible();
});

test("airplane mode pauses an upload at 30%, and it continues from there", async ({
  phone,
  site,
}) => {
  const uploads = await UploadsTab.open(phone, site);
  const row = uploads.getRow("gate.mp4");
  await uploads.setSpeed("fast");
  await uploads.pickVideo(createVideoFile("gate.mp4", 160 * MEBIBYTE));
  await uploads.waitForPercent("gate.mp4", 30);
  await uploads.setSpeed("slow");

  await phone.setNetworkType("none");
  await expect(row).toContainText("Paused");
  await phone.setNetworkType("wifi");

  await expect(row).toContainText("Uploading");
  expect(await uploads.getRowPercent("gate.mp4")).toBeGreaterThanOrEqual(30);
  await uploads.setSpeed("unlimited");
  await expect(row).toContainText("Completed");
});

test("a shared video opens Uploads and is queued under its file name", async ({
  page,
  phone,
  site,
}) => {
  await phone.signIn(site.operator);
  const uploads = new UploadsTab(phone);
  await phone.setNetworkType("none");
  await expect(page.getByText(/offline/i).first()).toBeVisible();

  await uploads.shareVideos(createVideoFile("Főkapu #2.mov", MEBIBYTE));

  await expect(uploads.getRow("Főkapu #2.mov")).toBeVisible();
  await expect(uploads.getRow("Főkapu #2.mov")).toContainText("Queued");
});

test("videos shared while signed out upload after sign-in", async ({ page, phone, site }) => {
  await phone.launchApp();
  const uploads = new UploadsTab(phone);
  await uploads.shareVideos(createVideoFile("a.mp4", MEBIBYTE), createVideoFile("b.mp4", MEBIBYTE));
  await expect(page.getByText("Sign in to upload the shared video.")).toBeVisible();

  await phone.submitSignIn(site.operator);

  await expect(page.getByTestId("upload-row")).toContainText(["Completed", "Completed"]);
});

test("a video of several parts downloads unchanged", async ({ phone, request, site }) => {
  const uploads = await UploadsTab.open(phone, site);
  const content = randomBytes(33 * MEBIBYTE + 1);

  await uploads.pickVideo(createVideoFile("gate.mp4", content));
  await uploads.waitForPercent("gate.mp4", 100);

  const listing = await site.sendRequest(
    site.analysisServiceToken,
    "GET",
    `/analysis/uploads?userId=${site.operator.user.id}`,
  );
  const download = await request.get((await listing.json()).results[0].downloadUrl);
  expect((await download.body()).equals(content)).toBe(true);
});

test("swiping a running upload cancels it after confirmation", async ({ page, phone, site }) => {
  const uploads = await UploadsTab.open(phone, site);
  await uploads.setSpeed("slow");
  await uploads.pickVideo(createVideoFile("gate.mp4", 160 * MEBIBYTE));

  await uploads.swipeRow("gate.mp4");
  await page.getByTestId("upload-swipe-action").tap();
  await uploads.pressButton("Cancel upload");

  await expect(uploads.getRow("gate.mp4")).toContainText("Nothing was kept on the server");
});

test("an analysis that finishes on the website sends a push that opens its message", async ({
  context,
  page,
  phone,
  site,
}) => {
  const uploads = await UploadsTab.open(phone, site);
  await uploads.pickVideo(createVideoFile("yard.mp4", MEBIBYTE));
  await uploads.waitForPercent("yard.mp4", 100);
  await phone.setAppState("background");

  const website = await context.newPage();
  await website.goto(`${API_URL}/dev?userId=${site.operator.user.id}`);
  await website.getByRole("button", { name: "Start analysis" }).click();
  await page.bringToFront();
  await phone.getNotifications().filter({ hasText: "Analysis finished" }).click();

  await expect(page.getByRole("heading", { name: "Analysis finished" }).first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Open on website" })).toBeVisible();
});
