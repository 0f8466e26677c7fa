import { listMissingParts, type Part } from "../parts";
import { partAcknowledged } from "../uploadsSlice";
import type { ProgressReporter } from "./progressReporter";
import { assertSourceExists, type RemoteSession } from "./remoteSession";
import { runWithRetries, waitUntilReadyToSend } from "./runWithRetries";
import type { TransferContext } from "./TransferContext";
import { PartStatusError } from "./transferErrors";

interface SendContext extends TransferContext {
  session: RemoteSession;
  progress: ProgressReporter;
  /** Receives the final error of a part, and must cause `signal` to abort. */
  onPartFailed: (error: unknown) => void;
}

async function sendPartOnce(
  context: SendContext,
  part: Part,
  onEnqueued: () => void,
): Promise<void> {
  const { uploadId, session, progress, services } = context;
  const { partTransfer } = services.uploads;
  if (!partTransfer.isSystemManaged) {
    await waitUntilReadyToSend(context);
  }
  const { localUri, partsDone } = context.getUpload();
  if (partsDone.includes(part.partNumber)) {
    return;
  }
  assertSourceExists(context);
  const { status } = await partTransfer.sendPart({
    ...part,
    localUri,
    url: services.api.uploads.getPartUrl(session.remoteUploadId, part.partNumber),
    uploadToken: session.getUploadToken(),
    allowsCellularAccess: context.allowsCellularAccess,
    signal: context.signal,
    onEnqueued,
    onProgress: (bytesSent) => progress.recordPartProgress(part.partNumber, bytesSent),
  });
  if (status !== 200) {
    throw new PartStatusError(part.partNumber, status);
  }
  context.signal.throwIfAborted();
  context.dispatch(partAcknowledged({ uploadId, partNumber: part.partNumber }));
}

function sendPart(context: SendContext, part: Part, onEnqueued: () => void): Promise<void> {
  return runWithRetries(context, async ({ isFirstAttempt }) => {
    if (!isFirstAttempt) {
      // The server may have stored the part although its response was lost.
      await context.session.refresh();
    }
    await sendPartOnce(context, part, onEnqueued);
  });
}

/** Enqueues the missing parts in order, as capacity allows, and settles after the last of them. */
export async function sendMissingParts(context: SendContext): Promise<void> {
  const { partTransfer } = context.services.uploads;
  const partsInFlight = new Set<Promise<void>>();

  async function waitForCapacity(): Promise<void> {
    while (!partTransfer.hasCapacity(partsInFlight.size)) {
      if (partsInFlight.size === 0) {
        // Once it is its turn, an upload proceeds one part at a time even without spare capacity.
        return waitUntilReadyToSend(context);
      }
      await Promise.race(partsInFlight);
    }
  }

  /** Resolves when the part is enqueued; its transfer continues in `partsInFlight`. */
  function enqueuePart(part: Part): Promise<void> {
    return new Promise((resolve) => {
      const partInFlight = sendPart(context, part, resolve)
        .catch(context.onPartFailed)
        .finally(() => {
          partsInFlight.delete(partInFlight);
          resolve();
        });
      partsInFlight.add(partInFlight);
    });
  }

  try {
    for (const part of listMissingParts(context.getUpload())) {
      await waitForCapacity();
      await enqueuePart(part);
      context.signal.throwIfAborted();
      context.updateTransfer({ phase: "sending" });
    }
    context.updateTransfer({ areAllPartsEnqueued: true });
  } finally {
    await Promise.all(partsInFlight);
  }
}
