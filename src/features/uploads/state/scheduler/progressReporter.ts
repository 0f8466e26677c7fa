import { countBytesSent } from "../parts";
import { progressSaved } from "../uploadsSlice";
import { createSpeedMeter } from "./speedMeter";
import type { TransferContext } from "./TransferContext";

const REPORT_INTERVAL_MS = 500;

export interface ProgressReporter {
  recordPartProgress(partNumber: number, partBytesSent: number): void;
  /** Stops reporting and persists the progress. */
  stop(): void;
}

/** Turns the progress events of all parts into one store update per REPORT_INTERVAL_MS. */
export function startProgressReporter(context: TransferContext): ProgressReporter {
  const { uploadId, signal, dispatch, getUpload, updateTransfer } = context;
  const bytesByPart = new Map<number, number>();
  const speedMeter = createSpeedMeter();
  // Unlike bytesSent, this also counts the bytes of repeated attempts.
  let totalBytes = 0;
  let bytesSent = 0;

  function reportProgress(): void {
    if (signal.aborted || bytesByPart.size === 0) {
      return;
    }
    bytesSent = Math.max(bytesSent, countBytesSent(getUpload(), bytesByPart));
    updateTransfer({
      bytesSent,
      bytesPerSec: speedMeter.addSample({ timeMs: Date.now(), totalBytes }),
    });
  }

  const timer = setInterval(reportProgress, REPORT_INTERVAL_MS);
  return {
    recordPartProgress(partNumber, partBytesSent) {
      totalBytes += Math.max(0, partBytesSent - (bytesByPart.get(partNumber) ?? 0));
      bytesByPart.set(partNumber, partBytesSent);
    },
    stop() {
      clearInterval(timer);
      dispatch(progressSaved({ uploadId, bytesSent }));
    },
  };
}
