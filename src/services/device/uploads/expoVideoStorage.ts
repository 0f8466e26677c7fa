import { Directory, File, Paths } from "expo-file-system";

import { DiskFullError } from "./DiskFullError";
import { isCausedByFullDisk } from "./diskSpace";
import type { VideoStorage } from "./VideoStorage";

const UPLOADS_DIRECTORY_NAME = "uploads";
// The cache directories into which expo-image-picker and, on Android, expo-share-intent copy.
const PICKER_CACHE_NAME = "ImagePicker";
export const SHARE_CACHE_NAME = "expo-share-intent";

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function deletePickerCopies(): void {
  deleteIfExists(new Directory(Paths.cache, PICKER_CACHE_NAME));
}

export function getVideoFile(localUri: string): File {
  return new File(Paths.document, localUri);
}

/** Gives each upload one directory, for its video and its part files, outside the evictable cache. */
export function createExpoVideoStorage(): VideoStorage {
  return {
    async storeVideo(incomingUri, uploadId) {
      const localUri = `${UPLOADS_DIRECTORY_NAME}/${uploadId}/video`;
      const videoFile = getVideoFile(localUri);
      try {
        videoFile.parentDirectory.create({ intermediates: true });
        await new File(incomingUri).move(videoFile);
        return localUri;
      } catch (error) {
        deleteIfExists(videoFile.parentDirectory);
        throw isCausedByFullDisk(error) ? new DiskFullError({ cause: error }) : error;
      }
    },
    discardIncomingVideo: (incomingUri) => deleteIfExists(new File(incomingUri)),
    hasVideo: (localUri) => getVideoFile(localUri).exists,
    deleteVideo: (localUri) => deleteIfExists(getVideoFile(localUri).parentDirectory),
    deleteUnreferencedFiles(referencedLocalUris) {
      deletePickerCopies();
      deleteIfExists(new Directory(Paths.cache, SHARE_CACHE_NAME));
      const uploadsDirectory = new Directory(Paths.document, UPLOADS_DIRECTORY_NAME);
      if (!uploadsDirectory.exists) {
        return;
      }
      const referencedNames = referencedLocalUris.map(
        (localUri) => getVideoFile(localUri).parentDirectory.name,
      );
      uploadsDirectory
        .list()
        .filter(({ name }) => !referencedNames.includes(name))
        .forEach((entry) => entry.delete());
    },
  };
}
