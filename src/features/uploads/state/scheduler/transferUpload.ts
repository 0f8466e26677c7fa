import { uploadTransitioned } from "../uploadsSlice";
import { markUploadCompleted } from "../uploadThunks";
import { startProgressReporter } from "./progressReporter";
import { openRemoteSession } from "./remoteSession";
import { runWithRetries } from "./runWithRetries";
import { sendMissingParts } from "./sendMissingParts";
import type { TransferContext } from "./TransferContext";
import { getPermanentError } from "./transferErrors";

/** Runs one upload until it is completed, failed or aborted. Never rejects. */
export async function transferUpload(context: TransferContext): Promise<void> {
  const { uploadId, signal, dispatch, services, updateTransfer } = context;

  function failUpload(cause: unknown): void {
    if (signal.aborted) {
      return;
    }
    const error = getPermanentError(cause) ?? "retriesExhausted";
    if (error === "rejected" || error === "retriesExhausted") {
      services.crashReporter.recordError(cause);
    }
    dispatch(uploadTransitioned({ uploadId, event: { type: "failed", error } }));
  }

  const progress = startProgressReporter(context);
  try {
    const session = await runWithRetries(context, () => openRemoteSession(context));
    await sendMissingParts({ ...context, session, progress, onPartFailed: failUpload });
    signal.throwIfAborted();
    updateTransfer({ phase: "completing" });
    await runWithRetries(context, () =>
      services.api.uploads.completeUpload(session.remoteUploadId),
    );
    dispatch(markUploadCompleted(uploadId));
  } catch (error) {
    failUpload(error);
  } finally {
    progress.stop();
  }
}
