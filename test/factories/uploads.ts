import { createQueuedUpload, type Upload } from "@/features/uploads/state/Upload";
import type { IncomingVideo } from "@/services/device/uploads/IncomingVideo";

export function buildIncomingVideo(overrides: Partial<IncomingVideo> = {}): IncomingVideo {
  return {
    uri: "incoming/gate.mp4",
    fileName: "gate.mp4",
    sizeBytes: 100,
    durationMs: 60_000,
    mimeType: "video/mp4",
    ...overrides,
  };
}

export function buildUpload(overrides: Partial<Upload> = {}): Upload {
  const upload = createQueuedUpload({
    id: "upload-1",
    userId: "user-1",
    localUri: "uploads/upload-1",
    fileName: "gate.mp4",
    sizeBytes: 100,
    durationSec: 60,
    mimeType: "video/mp4",
    createdAt: "2027-01-06T09:00:00Z",
  });
  return { ...upload, ...overrides };
}

/** The period is prime, so a part that is cut at the wrong offset has different bytes. */
export function buildVideoContent(sizeBytes: number): Uint8Array {
  return new Uint8Array(sizeBytes).map((_, index) => index % 251);
}
