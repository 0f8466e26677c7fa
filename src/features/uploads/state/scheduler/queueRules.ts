import type { NetworkCondition } from "../selectors";
import type { TransfersState } from "../transfersSlice";
import { transitionUpload, type UploadEvent } from "../transitionUpload";
import type { Upload } from "../Upload";

const EVENTS_BY_CONDITION: Record<NetworkCondition, UploadEvent> = {
  usable: { type: "started" },
  offline: { type: "networkLost" },
  wifiRequired: { type: "wifiRequired" },
};

/** Returns the next transition that brings `queue` in line with the network, if one is due. */
export function findDueTransition(
  queue: Upload[],
  networkCondition: NetworkCondition,
): { uploadId: string; event: UploadEvent } | null {
  const event = EVENTS_BY_CONDITION[networkCondition];
  const candidates = event.type === "started" ? queue.slice(0, 1) : queue;
  const upload = candidates.find((candidate) => transitionUpload(candidate, event) !== candidate);
  return upload ? { uploadId: upload.id, event } : null;
}

/** Returns the uploads in `queue` that should have a running transfer. */
export function listUploadsToTransfer(
  queue: Upload[],
  transfers: TransfersState,
  isSystemManaged: boolean,
): Upload[] {
  if (!isSystemManaged) {
    return queue.slice(0, 1).filter(({ state }) => state === "uploading");
  }
  // A suspended app can enqueue nothing, so parts are handed to the system as early as possible:
  // whatever the network, and as soon as those of all earlier uploads are enqueued.
  const lastIndex = queue.findIndex(({ id }) => !transfers[id]?.areAllPartsEnqueued);
  return lastIndex === -1 ? queue : queue.slice(0, lastIndex + 1);
}
