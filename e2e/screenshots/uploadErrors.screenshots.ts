import type { UploadError } from "@/features/uploads/state/Upload";
import type { ImportError } from "@/features/uploads/state/videoImport/videoImportSlice";

import { expect, test } from "../support/screenshotFixtures";
import { createVideoFile, MEBIBYTE, UploadsTab } from "../support/UploadsTab";
import { API_URL } from "../support/urls";

const FILE_NAME = "lobby-friday.mp4";

test("files that create no upload", async ({ page, phone, site, captureScreen }) => {
  const uploads = await UploadsTab.open(phone, site);
  const shareFile = (fileName: string, sizeBytes: number) =>
    uploads.shareVideos(createVideoFile(fileName, sizeBytes));

  async function captureDialog(reason: ImportError["reason"]) {
    const title = page.getByText(uploads.t(`importError.${reason}.title`));
    await expect(title).toBeVisible();
    await captureScreen(`uploads-dialog-${reason}`);
    await uploads.pressButton(
      uploads.t(reason === "permissionDenied" ? "action.notNow" : "action.ok"),
    );
    await expect(title).toBeHidden();
  }

  await phone.selectControlOption("Photo permission", "denied");
  await uploads.chooseGallery();
  await captureDialog("permissionDenied");
  await phone.selectControlOption("Photo permission", "unreadable");
  await uploads.chooseGallery();
  await captureDialog("unreadable");
  await shareFile("yard-month.mp4", 6 * 1024 * MEBIBYTE);
  await captureDialog("tooLarge");
  await shareFile("site-plan.pdf", MEBIBYTE);
  await captureDialog("notVideo");
  await shareFile("export.mp4", 0);
  await captureDialog("empty");
  await phone.selectControlOption("Disk", "full");
  await shareFile(FILE_NAME, MEBIBYTE);
  await captureDialog("diskFull");
  await phone.selectControlOption("Video duration", "overLimit");
  await shareFile(FILE_NAME, MEBIBYTE);
  await captureDialog("tooLong");
});

test("failed uploads", async ({ page, phone, site, captureScreen }) => {
  await page.clock.install();
  const uploads = await UploadsTab.open(phone, site);
  const getErrorBanner = (error: UploadError) =>
    page.getByRole("alert").getByText(uploads.t(`error.${error}.title`));

  async function rejectNextRequest(path: string, status: number, code: string) {
    await page.route(
      API_URL + path,
      (route) => route.fulfill({ status, json: { errors: [{ code }] } }),
      { times: 1 },
    );
  }

  async function captureFailure(error: UploadError) {
    await expect(getErrorBanner(error)).toBeVisible();
    await captureScreen(`upload-failed-${error}`);
  }

  await rejectNextRequest("/uploads", 400, "quota_exceeded");
  await uploads.shareVideos(createVideoFile(FILE_NAME, 86 * MEBIBYTE));
  await uploads.getRow(FILE_NAME).click();
  await captureFailure("quotaExceeded");

  await rejectNextRequest("/uploads", 400, "unsupported_mime_type");
  await uploads.pressButton(uploads.t("action.retry"));
  await captureFailure("rejected");

  await rejectNextRequest("/uploads/*", 404, "not_found");
  await uploads.pressButton(uploads.t("action.retry"));
  await captureFailure("expired");

  await phone.selectControlOption("Part requests", "fail");
  await uploads.pressButton(uploads.t("action.retry"));
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(getErrorBanner("retriesExhausted")).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
  await captureFailure("retriesExhausted");

  await phone.selectControlOption("Part requests", "succeed");
  await uploads.setSpeed("fast");
  await uploads.pressButton(uploads.t("action.retry"));
  await uploads.waitForPercent(FILE_NAME, 5);
  await phone.selectControlOption("Disk", "full");
  await captureFailure("diskFull");

  // The preview holds videos in memory, so a relaunch removes them.
  await phone.launchApp();
  await phone.openTab("Uploads");
  await uploads.getRow(FILE_NAME).click();
  await uploads.pressButton(uploads.t("action.retry"));
  await captureFailure("sourceMissing");
});
