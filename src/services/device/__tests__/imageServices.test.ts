import { File } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import { createExpoImageCacheService } from "@/services/device/expoImageCacheService";
import { createExpoImageSharingService } from "@/services/device/expoImageSharingService";
import { disk } from "@test/uploads/fileSystemModel";

jest.mock("expo-file-system", () => {
  const model = jest.requireActual("@test/uploads/fileSystemModel");
  class CopyableFile extends model.File {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination.create());

    async copy(destination) {
      destination.create({}, { size: this.size });
    }
  }
  return { ...model, File: CopyableFile };
});
jest.mock("expo-image", () => ({
  Image: {
    getCachePathAsync: jest.fn(async () => null),
    clearMemoryCache: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
  },
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const IMAGE = { url: "https://api.example.com/images/7", cacheKey: "7-full", fileName: "yard.jpg" };
const SHARED_URI = "file:///cache/shared-images/yard.jpg";

const { shareImage } = createExpoImageSharingService();

beforeEach(() => jest.clearAllMocks());

describe("sharing", () => {
  it("passes a local JPEG file to the share sheet", async () => {
    await shareImage(IMAGE);

    expect(shareAsync).toHaveBeenCalledWith(SHARED_URI, {
      mimeType: "image/jpeg",
      UTI: "public.jpeg",
    });
  });

  it("copies a cached image instead of downloading it", async () => {
    disk.files.set("file:///cache/images/3f9a", { size: 1234 });
    jest.mocked(Image.getCachePathAsync).mockResolvedValueOnce("/cache/images/3f9a");

    await shareImage(IMAGE);

    expect(disk.files.get(SHARED_URI)).toEqual({ size: 1234 });
    expect(File.downloadFileAsync).not.toHaveBeenCalled();
  });

  it("shares the same image twice", async () => {
    await shareImage(IMAGE);
    await shareImage(IMAGE);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  it("rejects without a share sheet when the download fails", async () => {
    jest.mocked(File.downloadFileAsync).mockRejectedValueOnce(new Error("Status 403"));

    await expect(shareImage(IMAGE)).rejects.toThrow("Status 403");
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("clearing the cache", () => {
  it("clears memory and disk", async () => {
    await createExpoImageCacheService().clear();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it("deletes the copy that was made for sharing", async () => {
    await shareImage(IMAGE);

    await createExpoImageCacheService().clear();

    expect(disk.files.has(SHARED_URI)).toBe(false);
  });
});
