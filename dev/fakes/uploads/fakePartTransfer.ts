import type {
  PartRequest,
  PartTransferService,
} from "@/services/device/uploads/PartTransferService";
import { sleep } from "@/services/sleep";
import type { FakeUploadsApi } from "@dev/fakes/api/fakeUploadsApi";

import type { FakeVideoStorage } from "./fakeVideoStorage";

export interface FakePartTransfer extends PartTransferService {
  isSystemManaged: boolean;
  maxPartsInFlight: number;
  /** How long each part takes. It reports progress halfway and at the end. */
  partDurationMs: number;
  /** Every request so far, in order. */
  requests: PartRequest[];
}

export function createFakePartTransfer(
  api: FakeUploadsApi,
  videoStorage: FakeVideoStorage<Uint8Array>,
): FakePartTransfer {
  const transfer: FakePartTransfer = {
    isSystemManaged: false,
    maxPartsInFlight: 1,
    partDurationMs: 1_000,
    requests: [],
    hasCapacity: (inFlightCount) => inFlightCount < transfer.maxPartsInFlight,
    async sendPart(request) {
      const { offset, sizeBytes, signal } = request;
      const content = videoStorage.readVideo(request.localUri).slice(offset, offset + sizeBytes);
      transfer.requests.push(request);
      request.onEnqueued();
      for (const bytesSent of [Math.floor(sizeBytes / 2), sizeBytes]) {
        await sleep(transfer.partDurationMs / 2, signal);
        signal.throwIfAborted();
        request.onProgress(bytesSent);
      }
      return { status: await api.putPart(request.url, request.uploadToken, content) };
    },
  };
  return transfer;
}
