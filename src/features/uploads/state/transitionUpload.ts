import { isFinished, isInQueue, type Upload, type UploadError, type UploadState } from "./Upload";

export type UploadEvent =
  | { type: "started" | "networkLost" | "wifiRequired" }
  | { type: "pausedByUser" | "resumed" | "retried" | "cancelled" }
  | { type: "failed"; error: UploadError }
  | { type: "completed"; completedAt: string };

function enterState(upload: Upload, state: UploadState, changes?: Partial<Upload>): Upload {
  return { ...upload, state, pauseReason: null, error: null, ...changes };
}

/** The upload state machine. Returns `upload` itself when `event` does not apply to its state. */
export function transitionUpload(upload: Upload, event: UploadEvent): Upload {
  if (isFinished(upload)) {
    return upload;
  }
  const isUploading = upload.state === "uploading";
  const isOffline = upload.pauseReason === "network";

  switch (event.type) {
    case "started":
      return upload.state === "queued" || isOffline ? enterState(upload, "uploading") : upload;
    case "networkLost":
      return isUploading ? enterState(upload, "paused", { pauseReason: "network" }) : upload;
    case "wifiRequired":
      return isUploading || isOffline ? enterState(upload, "queued") : upload;
    case "pausedByUser":
      return isUploading || isOffline
        ? enterState(upload, "paused", { pauseReason: "user" })
        : upload;
    case "resumed":
      return upload.pauseReason === "user" ? enterState(upload, "uploading") : upload;
    case "retried":
      if (upload.error === "expired") {
        return enterState(upload, "uploading", {
          remoteUploadId: null,
          partsDone: [],
          bytesSent: 0,
        });
      }
      return upload.state === "failed" ? enterState(upload, "uploading") : upload;
    case "failed": {
      const canFail = event.error === "sourceMissing" ? isInQueue(upload) : isUploading;
      return canFail ? enterState(upload, "failed", { error: event.error }) : upload;
    }
    case "cancelled":
      return enterState(upload, "cancelled", { partsDone: [] });
    case "completed":
      return enterState(upload, "completed", {
        partsDone: [],
        bytesSent: upload.sizeBytes,
        completedAt: event.completedAt,
      });
  }
}
