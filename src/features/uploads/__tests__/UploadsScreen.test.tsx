import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import type { VideoSelection } from "@/services/device/uploads/IncomingVideo";
import { pressButton } from "@test/pressButton";
import { renderSignedInApp } from "@test/renderApp";
import {
  advanceTime,
  getUploadRow,
  renderUploadAt30Percent,
  renderUploadsTab,
} from "@test/uploads/renderUploads";
import { addIncomingVideo, type UploadDriver } from "@test/uploads/uploadDriver";

jest.useFakeTimers();

async function chooseFromGallery(
  app: UploadDriver,
  selection: Partial<VideoSelection> | Promise<never>,
) {
  app.services.uploads.videoPicker.pickVideos = async () => ({
    videos: [],
    failure: null,
    ...(await selection),
  });
  await pressButton("Upload video");
  await pressButton(/Choose from gallery/);
}

it("shows the empty state", async () => {
  await renderUploadsTab();

  expect(screen.getByText("No uploads yet")).toBeOnTheScreen();
});

it("lists a video chosen from the gallery", async () => {
  const app = await renderUploadsTab();

  await chooseFromGallery(app, { videos: [addIncomingVideo(app.services)] });

  expect(getUploadRow()).toHaveAccessibleName(/^gate\.mp4, Uploading/);
});

it("shows a preparing state while the picker copies the video", async () => {
  const app = await renderUploadsTab();

  await chooseFromGallery(app, new Promise<never>(() => {}));

  expect(screen.getByText("Preparing the video…")).toBeOnTheScreen();
});

it.each([
  [{ sizeBytes: 6 * 1024 ** 3 }, /over the 5 GB limit/],
  [{ durationMs: 25 * 3_600_000 }, /over the 24-hour limit/],
  [{ mimeType: "image/png" }, /Only videos can be uploaded/],
])("names the rule that %j breaks", async (overrides, expectedText) => {
  const app = await renderUploadsTab();

  await chooseFromGallery(app, { videos: [addIncomingVideo(app.services, overrides)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("explains several rejected files one after another", async () => {
  const app = await renderUploadsTab();
  const videos = ["a.mp4", "b.mp4"].map((fileName) =>
    addIncomingVideo(app.services, { fileName, sizeBytes: 0 }),
  );
  await chooseFromGallery(app, { videos });

  await pressButton("OK");

  expect(screen.getByText(/“b\.mp4” contains no data/)).toBeOnTheScreen();
});

it("explains a full disk", async () => {
  const app = await renderUploadsTab();
  app.services.uploads.videoStorage.isDiskFull = true;

  await chooseFromGallery(app, { videos: [addIncomingVideo(app.services)] });

  expect(screen.getByText("Not enough space on this phone")).toBeOnTheScreen();
});

it("links to the system settings when photo access is denied", async () => {
  const app = await renderUploadsTab();
  await chooseFromGallery(app, { failure: "permissionDenied" });

  await pressButton("Open settings");

  expect(app.services.links.openSystemSettings).toHaveBeenCalled();
});

it("counts running and waiting uploads in the header", async () => {
  const app = await renderUploadAt30Percent();

  await act(() => app.shareVideo({ fileName: "dock.mp4" }));

  expect(screen.getByText("1 uploading · 1 waiting")).toBeOnTheScreen();
});

it("counts down to a retry", async () => {
  const app = await renderUploadAt30Percent();
  app.failNextParts(1);
  await advanceTime(1_000);
  expect(screen.getByText("Trying again in 2 s (1 of 5)")).toBeOnTheScreen();

  await advanceTime(1_250);

  expect(screen.getByText("Trying again in 1 s (1 of 5)")).toBeOnTheScreen();
});

it("asks for confirmation before the row's action cancels an upload", async () => {
  const app = await renderUploadAt30Percent();

  await fireEvent(getUploadRow(), "accessibilityAction", { nativeEvent: { actionName: "remove" } });

  expect(screen.getByText("Cancel this upload?")).toBeOnTheScreen();
  expect(app.getUpload().state).toBe("uploading");
});

it("deletes only the local record of a completed upload", async () => {
  const app = await renderUploadAt30Percent();
  await advanceTime(7_000);

  await userEvent.press(screen.getByTestId("upload-swipe-action", { includeHiddenElements: true }));

  expect(screen.getByText("No uploads yet")).toBeOnTheScreen();
  expect(app.server.remoteUploads.size).toBe(1);
});

it("opens when an upload notification is tapped", async () => {
  const { services } = await renderSignedInApp();

  await act(() => services.uploads.notifier.emitTap());

  expect(await screen.findByText("No uploads yet")).toBeOnTheScreen();
});
