import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildImage } from "@test/factories/messages";
import { pressButton } from "@test/pressButton";

import { openMessageDetail } from "./openMessageDetail";

const SUBJECT = {
  label: "no_helmet",
  confidence: 0.87,
  box: { x: 0.4, y: 0.3, width: 0.1, height: 0.4 },
};

async function openViewer(images = [buildImage({ detections: [SUBJECT] })]) {
  const app = await openMessageDetail({ images });
  await pressButton(/^Enlarge image 1/);
  return { ...app, images };
}

async function emitImageEvent(rendition: "preview" | "full", eventName: "load" | "error") {
  await fireEvent(screen.getByTestId(`viewer-${rendition}-image`), eventName, { nativeEvent: {} });
}

it("opens at the image whose thumbnail was tapped", async () => {
  await openMessageDetail({ images: [buildImage(), buildImage(), buildImage()] });

  await pressButton("Image 3 of 3");

  expect(screen.getByRole("heading", { name: "3 of 3" })).toBeVisible();
});

it("tells a screen reader which thumbnail is selected", async () => {
  await openViewer([buildImage(), buildImage()]);

  await pressButton("Image 2 of 2");

  expect(screen.getByRole("button", { selected: true })).toHaveAccessibleName("Image 2 of 2");
});

it("labels the subject as soon as the preview has loaded", async () => {
  await openViewer();

  await emitImageEvent("preview", "load");

  expect(screen.getByText("No helmet 87%")).toBeOnTheScreen();
});

it("shows a label without a translation as the source sent it", async () => {
  const subject = { ...SUBJECT, label: "Forklift", confidence: null };
  await openViewer([buildImage({ detections: [subject] })]);

  await emitImageEvent("full", "load");

  expect(screen.getByText("Forklift")).toBeOnTheScreen();
});

it("hides the overlay on request", async () => {
  await openViewer();
  await emitImageEvent("full", "load");

  await pressButton("Hide markings");

  expect(screen.queryByTestId("subject-box")).toBeNull();
});

it("loads a renewed URL on retry", async () => {
  const { services, message, images } = await openViewer();
  await emitImageEvent("preview", "error");
  await emitImageEvent("full", "error");
  const url = "https://api.example.com/images/renewed";
  jest
    .spyOn(services.api.messages, "getMessage")
    .mockResolvedValue({ ...message, images: [{ ...images[0], url }] });

  await pressButton("Try again");

  expect((await screen.findByTestId("viewer-full-image")).props.source).toMatchObject([
    { uri: url },
  ]);
});

it("keeps the preview when only the full image fails", async () => {
  await openViewer();

  await emitImageEvent("full", "error");

  expect(screen.getByTestId("viewer-preview-image")).toBeOnTheScreen();
  expect(screen.getByText("Couldn't load the full-size image")).toBeVisible();
});

it("caches an image by its id", async () => {
  await openViewer([buildImage({ id: "17" })]);

  expect(screen.getByTestId("viewer-full-image").props.source).toMatchObject([
    { cacheKey: "17-full" },
  ]);
});

it("shares the selected image", async () => {
  const { services, images } = await openViewer([buildImage(), buildImage()]);
  await pressButton("Image 2 of 2");

  await pressButton("Share image");

  expect(services.imageSharing.shareImage).toHaveBeenCalledWith(
    expect.objectContaining({ url: images[1].url }),
  );
});

it("reports a failed share", async () => {
  const { services } = await openViewer();
  services.imageSharing.shareImage.mockRejectedValue(new Error("Download failed"));

  await pressButton("Share image");

  expect(services.toast.showError).toHaveBeenCalledWith(expect.stringContaining("Couldn't share"));
});

it("allows rotation only while it is open", async () => {
  const { services } = await openViewer();
  expect(services.orientation.allowRotation).toHaveBeenCalledTimes(1);

  await pressButton("Close");

  await waitFor(() => expect(services.orientation.lockPortrait).toHaveBeenCalledTimes(1));
});
