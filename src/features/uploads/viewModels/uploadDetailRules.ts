import type { Upload } from "../state/Upload";
import type { UploadStatus } from "../state/uploadProgress";

export type UploadAction = "cancel" | "pause" | "resume" | "retry" | "delete" | "openWebsite";

export type UploadHint =
  "keepOpen" | "canLock" | "waitingForWifi" | "waitingForNetwork" | "pausedByUser";

export function listActions(upload: Upload): UploadAction[] {
  switch (upload.state) {
    case "queued":
      return ["cancel"];
    case "uploading":
    case "paused":
      return ["cancel", upload.pauseReason === "user" ? "resume" : "pause"];
    case "failed":
      // A missing source file does not come back, so Retry would only fail again.
      return upload.error === "sourceMissing" ? ["cancel"] : ["cancel", "retry"];
    case "cancelled":
      return ["delete"];
    case "completed":
      return ["openWebsite"];
  }
}

export function getHint(status: UploadStatus, canContinueInBackground: boolean): UploadHint | null {
  switch (status) {
    case "waitingForWifi":
    case "waitingForNetwork":
    case "pausedByUser":
      return status;
    case "preparing":
    case "sending":
    case "retrying":
    case "completing":
      return canContinueInBackground ? "canLock" : "keepOpen";
    default:
      return null;
  }
}
