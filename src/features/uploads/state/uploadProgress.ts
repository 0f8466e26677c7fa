import type { RootState } from "@/store/types";

import {
  selectNetworkCondition,
  selectPendingAborts,
  selectQueue,
  selectTransfer,
} from "./selectors";
import type { ScheduledRetry } from "./transfersSlice";
import type { Upload } from "./Upload";

/** An upload's state, refined by what it is doing or waiting for. */
export type UploadStatus =
  | "waitingForTurn"
  | "waitingForWifi"
  | "waitingForNetwork"
  | "preparing"
  | "sending"
  | "retrying"
  | "completing"
  | "pausedByUser"
  | "failed"
  | "completed"
  | "cancelling"
  | "cancelled";

export interface UploadProgress {
  upload: Upload;
  status: UploadStatus;
  bytesSent: number;
  percent: number;
  bytesPerSec: number | null;
  remainingSec: number | null;
  retry: ScheduledRetry | null;
}

function selectStatusInQueue(state: RootState, upload: Upload): UploadStatus {
  const networkCondition = selectNetworkCondition(state);
  if (networkCondition !== "usable") {
    return networkCondition === "offline" ? "waitingForNetwork" : "waitingForWifi";
  }
  if (selectQueue(state)[0]?.id !== upload.id) {
    return "waitingForTurn";
  }
  const transfer = selectTransfer(state, upload.id);
  return transfer?.retry ? "retrying" : (transfer?.phase ?? "preparing");
}

function selectStatus(state: RootState, upload: Upload): UploadStatus {
  if (upload.state === "failed" || upload.state === "completed") {
    return upload.state;
  }
  if (upload.state === "cancelled") {
    const isAbortPending = selectPendingAborts(state).some(({ id }) => id === upload.id);
    return isAbortPending && upload.remoteUploadId !== null ? "cancelling" : "cancelled";
  }
  return upload.pauseReason === "user" ? "pausedByUser" : selectStatusInQueue(state, upload);
}

/** Returns a new object on every call; compare results shallowly. */
export function selectUploadProgress(state: RootState, upload: Upload): UploadProgress {
  const transfer = selectTransfer(state, upload.id);
  const status = selectStatus(state, upload);
  const bytesSent = Math.max(upload.bytesSent, transfer?.bytesSent ?? 0);
  const bytesPerSec = status === "sending" ? (transfer?.bytesPerSec ?? null) : null;
  return {
    upload,
    status,
    bytesSent,
    // Bytes that have left the phone may still fail, so only the server's confirmation is 100%.
    percent:
      status === "completed" ? 100 : Math.min(99, Math.floor((100 * bytesSent) / upload.sizeBytes)),
    bytesPerSec,
    remainingSec: bytesPerSec ? Math.ceil((upload.sizeBytes - bytesSent) / bytesPerSec) : null,
    retry: status === "retrying" ? (transfer?.retry ?? null) : null,
  };
}
