import { disk } from "@test/uploads/fileSystemModel";

import { createExpoVideoStorage } from "../expoVideoStorage";

jest.mock("expo-file-system", () => jest.requireActual("@test/uploads/fileSystemModel"));

function addFiles(...paths: string[]) {
  paths.forEach((path) => disk.files.set(`file:///${path}`, { size: 1 }));
}

it("moves a video out of the cache and returns a relative URI", async () => {
  addFiles("cache/ImagePicker/1.mp4");

  const localUri = await createExpoVideoStorage().storeVideo(
    "file:///cache/ImagePicker/1.mp4",
    "a",
  );

  expect(localUri).toBe("uploads/a/video");
  expect([...disk.files.keys()]).toEqual(["file:///documents/uploads/a/video"]);
});

it("deletes the part files together with their video", () => {
  addFiles("documents/uploads/a/video", "documents/uploads/a/part-1");

  createExpoVideoStorage().deleteVideo("uploads/a/video");

  expect(disk.files.size).toBe(0);
});

it("deletes unreferenced videos and incoming copies, and nothing else", () => {
  const keptPaths = ["documents/uploads/a/video", "documents/uploads/a/part-1", "cache/image.jpg"];
  addFiles(
    ...keptPaths,
    "documents/uploads/b/video",
    "cache/ImagePicker/1.mp4",
    "cache/expo-share-intent/1/a.mp4",
  );

  createExpoVideoStorage().deleteUnreferencedFiles(["uploads/a/video"]);

  expect([...disk.files.keys()]).toEqual(keptPaths.map((path) => `file:///${path}`));
});
