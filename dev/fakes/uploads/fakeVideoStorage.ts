import { DiskFullError } from "@/services/device/uploads/DiskFullError";
import type { VideoStorage } from "@/services/device/uploads/VideoStorage";

/** An in-memory file system. `Content` is a Uint8Array under Jest and a Blob in the browser. */
export interface FakeVideoStorage<Content> extends VideoStorage {
  files: Map<string, Content>;
  isDiskFull: boolean;
  /** Adds a temporary copy, as a picker or a share does, and returns its URI. */
  addIncomingFile(content: Content): string;
  /** Returns a stored video for a part to be cut from. Throws when no part file could be written. */
  readVideo(localUri: string): Content;
}

export function createFakeVideoStorage<Content>(): FakeVideoStorage<Content> {
  const files = new Map<string, Content>();
  let incomingCount = 0;

  const storage: FakeVideoStorage<Content> = {
    files,
    isDiskFull: false,
    addIncomingFile(content) {
      incomingCount += 1;
      const uri = `incoming/${incomingCount}`;
      files.set(uri, content);
      return uri;
    },
    readVideo(localUri) {
      const content = files.get(localUri);
      if (content === undefined) {
        throw new Error(`File does not exist: localUri=${localUri}`);
      }
      if (storage.isDiskFull) {
        throw new DiskFullError();
      }
      return content;
    },
    async storeVideo(incomingUri, uploadId) {
      const localUri = `uploads/${uploadId}`;
      files.set(localUri, storage.readVideo(incomingUri));
      files.delete(incomingUri);
      return localUri;
    },
    discardIncomingVideo: (incomingUri) => void files.delete(incomingUri),
    hasVideo: (localUri) => files.has(localUri),
    deleteVideo: (localUri) => void files.delete(localUri),
    deleteUnreferencedFiles(referencedLocalUris) {
      [...files.keys()]
        .filter((uri) => uri.startsWith("uploads/") && !referencedLocalUris.includes(uri))
        .forEach((uri) => files.delete(uri));
    },
  };
  return storage;
}
