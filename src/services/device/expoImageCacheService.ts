import { Image } from "expo-image";

import type { ImageCacheService } from "./ImageCacheService";
import { resetSharedImageDirectory } from "./sharedImageDirectory";

export function createExpoImageCacheService(): ImageCacheService {
  return {
    async clear() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      resetSharedImageDirectory();
    },
  };
}
