import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import { disk } from "@test/uploads/fileSystemModel";

import { createExpoVideoPicker } from "../expoVideoPicker";

jest.mock("expo-file-system", () => jest.requireActual("@test/uploads/fileSystemModel"));
jest.mock("expo-image-picker");

const library = jest.mocked(ImagePicker);
const picker = createExpoVideoPicker();
const ASSET = { uri: "file:///cache/ImagePicker/4F2A.mov", width: 1920, height: 1080 };

function setPermission(granted: boolean) {
  const status = granted
    ? ImagePicker.PermissionStatus.GRANTED
    : ImagePicker.PermissionStatus.DENIED;
  library.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted,
    status,
    canAskAgain: granted,
    expires: "never",
  });
}

beforeEach(() => {
  setPermission(true);
  disk.files.set(ASSET.uri, { size: 2_000 });
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
});

it("requests untranscoded videos, including those in iCloud", async () => {
  await picker.pickVideos();

  expect(library.launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({
      mediaTypes: ["videos"],
      allowsEditing: false,
      videoExportPreset: ImagePicker.VideoExportPreset.Passthrough,
      shouldDownloadFromNetwork: true,
    }),
  );
});

it("describes an asset without metadata from its copy", async () => {
  library.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, fileName: null, duration: null }],
  });

  const { videos } = await picker.pickVideos();

  expect(videos).toEqual([
    { uri: ASSET.uri, fileName: "4F2A.mov", sizeBytes: 2_000, durationMs: null, mimeType: null },
  ]);
});

it("reports no failure when the picker is dismissed", async () => {
  expect(await picker.pickVideos()).toEqual({ videos: [], failure: null });
});

it("needs the photo permission on iOS only", async () => {
  setPermission(false);

  const { failure } = await picker.pickVideos();

  expect(failure).toBe(Platform.select({ ios: "permissionDenied", default: null }));
});

it("reports a copy that ran out of space as diskFull", async () => {
  library.launchImageLibraryAsync.mockRejectedValue(
    new Error("write failed: ENOSPC (No space left on device)"),
  );

  expect(await picker.pickVideos()).toEqual({ videos: [], failure: "diskFull" });
});

it("deletes the partial copy of a failed pick", async () => {
  library.launchImageLibraryAsync.mockRejectedValue(new Error("Failed to read the video"));

  await expect(picker.pickVideos()).rejects.toThrow("Failed to read the video");

  expect(disk.files.size).toBe(0);
});

it("returns the selection that outlived Android's activity", async () => {
  library.getPendingResultAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...ASSET, fileName: "gate.mov", duration: 1_500 }],
  });

  const { videos } = await picker.getPendingSelection();

  expect(videos).toMatchObject([{ fileName: "gate.mov", durationMs: 1_500 }]);
});
