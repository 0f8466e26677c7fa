import { screen, userEvent } from "@testing-library/react-native";

import { FAKE_APP_CONFIG } from "@dev/fakes/api/fakeConfigApi";
import { pressButton } from "@test/pressButton";
import { advanceTime, getUploadRow, renderUploadAt30Percent } from "@test/uploads/renderUploads";

jest.useFakeTimers();

async function renderUploadDetail() {
  const app = await renderUploadAt30Percent();
  await userEvent.press(getUploadRow());
  return app;
}

it("exposes the progress to screen readers", async () => {
  await renderUploadDetail();

  expect(screen.getByRole("progressbar", { name: "Upload progress" })).toHaveAccessibilityValue({
    now: 30,
  });
});

it("shows who paused the upload after Pause", async () => {
  await renderUploadDetail();

  await pressButton("Pause");

  expect(screen.getByText("Paused by you")).toBeOnTheScreen();
});

it("continues the upload after Resume", async () => {
  await renderUploadDetail();
  await pressButton("Pause");

  await pressButton("Resume");

  expect(screen.getByText("Uploading")).toBeOnTheScreen();
});

it("retries a failed upload", async () => {
  const app = await renderUploadDetail();
  app.server.remoteUploads.clear();
  await advanceTime(1_000);

  await pressButton("Retry");

  expect(screen.getByText("Uploading")).toBeOnTheScreen();
});

it("offers no Retry when the source file is gone", async () => {
  const app = await renderUploadDetail();
  app.services.uploads.videoStorage.files.clear();

  await advanceTime(1_000);

  expect(screen.getByText("Source file no longer available")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

it.each([
  ["Cancel upload", "cancelled"],
  ["Keep upload", "uploading"],
])("answering the confirmation with %s leaves the upload %s", async (answer, expectedState) => {
  const app = await renderUploadDetail();
  await pressButton("Cancel");

  await pressButton(answer);

  expect(app.getUpload().state).toBe(expectedState);
});

it("opens the website after completion", async () => {
  const app = await renderUploadDetail();
  await advanceTime(7_000);

  await pressButton("Open website");

  expect(app.services.links.openWebPage).toHaveBeenCalledWith(FAKE_APP_CONFIG.websiteUrl);
});
