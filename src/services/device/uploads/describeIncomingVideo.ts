import type { File } from "expo-file-system";

import type { IncomingVideo } from "./IncomingVideo";

/** The fields that expo-image-picker and expo-share-intent have in common. */
interface ReportedMetadata {
  fileName?: string | null;
  mimeType?: string | null;
  /** In milliseconds. */
  duration?: number | null;
}

export function describeIncomingVideo(file: File, metadata: ReportedMetadata): IncomingVideo {
  return {
    uri: file.uri,
    fileName: metadata.fileName?.trim() || file.name,
    // The reported size can be missing, or be that of the original and not of this copy.
    sizeBytes: file.size,
    durationMs: metadata.duration ?? null,
    mimeType: metadata.mimeType ?? null,
  };
}
