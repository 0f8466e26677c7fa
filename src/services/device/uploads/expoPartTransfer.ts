import { type File, Paths, type UploadTask } from "expo-file-system";

import { createSerialQueue } from "./createSerialQueue";
import { deleteIfExists } from "./expoVideoStorage";
import type { PartRequest, PartResponse, PartTransferService } from "./PartTransferService";
import { writePartFile } from "./writePartFile";

const ANDROID_PARTS_IN_FLIGHT = 2;
/** Part files that are prepared ahead leave this much space to the rest of the phone. */
export const IOS_RESERVED_DISK_BYTES = 1024 ** 3;

function createPartSender(): PartTransferService["sendPart"] {
  // The native request is cancelled when its task object is garbage collected.
  const activeTasks = new Set<UploadTask>();
  // One file is written at a time, so memory holds one block however many parts are pending.
  const enqueueWrite = createSerialQueue();

  async function uploadPartFile(partFile: File, request: PartRequest): Promise<PartResponse> {
    const task = partFile.createUploadTask(request.url, {
      httpMethod: "PUT",
      headers: {
        Authorization: `Bearer ${request.uploadToken}`,
        "Content-Type": "application/octet-stream",
        "X-Checksum-SHA256": await partFile.digest("SHA-256"),
      },
      // These two apply to iOS only. patches/ adds allowsCellularAccess to expo-file-system.
      sessionType: "background",
      allowsCellularAccess: request.allowsCellularAccess,
      signal: request.signal,
      onProgress: ({ bytesSent }) => request.onProgress(bytesSent),
    });
    activeTasks.add(task);
    try {
      const response = task.uploadAsync();
      request.onEnqueued();
      return { status: (await response).status };
    } finally {
      activeTasks.delete(task);
    }
  }

  return async (request) => {
    const partFile = await enqueueWrite(() => writePartFile(request));
    try {
      return await uploadPartFile(partFile, request);
    } finally {
      deleteIfExists(partFile);
    }
  };
}

/**
 * Uses the background URLSession, which repeats an idle request by itself. iOS does not resume
 * JavaScript between parts, so as many are enqueued as free space allows.
 */
export function createIosPartTransfer(): PartTransferService {
  return {
    isSystemManaged: true,
    hasCapacity: () => Paths.availableDiskSpace > IOS_RESERVED_DISK_BYTES,
    sendPart: createPartSender(),
  };
}

/** Uses OkHttp in the app's process. A request fails after 60 s without I/O, and has no deadline. */
export function createAndroidPartTransfer(): PartTransferService {
  return {
    isSystemManaged: false,
    hasCapacity: (inFlightCount) => inFlightCount < ANDROID_PARTS_IN_FLIGHT,
    sendPart: createPartSender(),
  };
}
