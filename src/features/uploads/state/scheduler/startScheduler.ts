import { selectIsWifiOnly } from "@/features/settings/state";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext } from "@/store/types";

import {
  selectNetworkCondition,
  selectQueue,
  selectTransfers,
  selectUploadById,
} from "../selectors";
import { transferEnded, transferStarted, transferUpdated } from "../transfersSlice";
import type { Upload } from "../Upload";
import { uploadTransitioned } from "../uploadsSlice";
import { findDueTransition, listUploadsToTransfer } from "./queueRules";
import { transferUpload } from "./transferUpload";

interface RunningTransfer {
  controller: AbortController;
  allowsCellularAccess: boolean;
}

/** After every action, starts and aborts transfers so that they match the queue. */
export function startScheduler({
  dispatch,
  getState,
  startListening,
  services,
}: FeatureContext): Unsubscribe {
  // An aborted transfer stays here until it has settled, so two never share a part file.
  const runningTransfers = new Map<string, RunningTransfer>();

  function getUpload(uploadId: string, signal: AbortSignal): Upload {
    const upload = selectUploadById(getState(), uploadId);
    if (signal.aborted || !upload) {
      throw new Error(`The transfer of uploadId=${uploadId} was aborted`);
    }
    return upload;
  }

  async function runTransfer(uploadId: string, allowsCellularAccess: boolean): Promise<void> {
    const controller = new AbortController();
    runningTransfers.set(uploadId, { controller, allowsCellularAccess });
    dispatch(transferStarted(uploadId));
    await transferUpload({
      dispatch,
      getState,
      services,
      uploadId,
      allowsCellularAccess,
      signal: controller.signal,
      getUpload: () => getUpload(uploadId, controller.signal),
      updateTransfer: (changes) => dispatch(transferUpdated({ uploadId, changes })),
    });
    runningTransfers.delete(uploadId);
    dispatch(transferEnded(uploadId));
  }

  /** Dispatches at most once, as its last step; that action runs it again on the new state. */
  function scheduleTransfers(): void {
    const state = getState();
    const queue = selectQueue(state);
    const dueTransition = findDueTransition(queue, selectNetworkCondition(state));
    if (dueTransition) {
      dispatch(uploadTransitioned(dueTransition));
      return;
    }

    const { isSystemManaged } = services.uploads.partTransfer;
    const uploadIds = listUploadsToTransfer(queue, selectTransfers(state), isSystemManaged).map(
      ({ id }) => id,
    );
    const allowsCellularAccess = !selectIsWifiOnly(state);
    runningTransfers.forEach((transfer, uploadId) => {
      // allowsCellularAccess is fixed when a request is enqueued, so a change restarts the transfer.
      if (!uploadIds.includes(uploadId) || transfer.allowsCellularAccess !== allowsCellularAccess) {
        transfer.controller.abort();
      }
    });
    const nextUploadId = uploadIds.find((uploadId) => !runningTransfers.has(uploadId));
    if (nextUploadId !== undefined) {
      runTransfer(nextUploadId, allowsCellularAccess).catch(services.crashReporter.recordError);
    }
  }

  const stopListening = startListening({ predicate: () => true, effect: scheduleTransfers });
  return () => {
    stopListening();
    runningTransfers.forEach(({ controller }) => controller.abort());
  };
}
