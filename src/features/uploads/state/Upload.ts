import type { UploadRequest } from "@/services/api/schema";

export type UploadState = "queued" | "uploading" | "paused" | "failed" | "completed" | "cancelled";

export type UploadError =
  "sourceMissing" | "diskFull" | "quotaExceeded" | "expired" | "rejected" | "retriesExhausted";

export interface VideoMetadata {
  fileName: string;
  sizeBytes: number;
  durationSec: number | null;
  mimeType: string;
}

export interface Upload extends VideoMetadata {
  id: string;
  /** Null for a video that was shared while signed out, until the next sign-in. */
  userId: string | null;
  localUri: string;
  remoteUploadId: string | null;
  partSize: number | null;
  partsDone: number[];
  /** The greatest progress displayed so far, which includes partly sent parts. */
  bytesSent: number;
  state: UploadState;
  pauseReason: "user" | "network" | null;
  error: UploadError | null;
  createdAt: string;
  completedAt: string | null;
}

type NewUpload = VideoMetadata & Pick<Upload, "id" | "userId" | "localUri" | "createdAt">;

export function createQueuedUpload(fields: NewUpload): Upload {
  return {
    ...fields,
    remoteUploadId: null,
    partSize: null,
    partsDone: [],
    bytesSent: 0,
    state: "queued",
    pauseReason: null,
    error: null,
    completedAt: null,
  };
}

export function isFinished({ state }: Upload): boolean {
  return state === "completed" || state === "cancelled";
}

/** Whether the upload proceeds without a user action once the network and its turn allow. */
export function isInQueue({ state, pauseReason }: Upload): boolean {
  return state === "queued" || state === "uploading" || pauseReason === "network";
}

export function toUploadRequest(upload: Upload): UploadRequest {
  const { id, fileName, sizeBytes, durationSec, mimeType } = upload;
  return { clientUploadId: id, fileName, sizeBytes, durationSec, mimeType };
}
