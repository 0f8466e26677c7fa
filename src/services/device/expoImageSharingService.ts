import { File } from "expo-file-system";
import { Image } from "expo-image";
import { shareAsync } from "expo-sharing";

import type { ImageSharingService } from "./ImageSharingService";
import { resetSharedImageDirectory } from "./sharedImageDirectory";

export function createExpoImageSharingService(): ImageSharingService {
  return {
    async shareImage({ url, cacheKey, fileName }) {
      // The share sheet needs a local file whose name has an extension.
      const sharedFile = new File(resetSharedImageDirectory(), fileName);
      const cachePath = await Image.getCachePathAsync(cacheKey);
      if (cachePath === null) {
        await File.downloadFileAsync(url, sharedFile);
      } else {
        await new File(`file://${cachePath}`).copy(sharedFile);
      }
      await shareAsync(sharedFile.uri, { mimeType: "image/jpeg", UTI: "public.jpeg" });
    },
  };
}
