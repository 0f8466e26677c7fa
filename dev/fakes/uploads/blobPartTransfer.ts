import type { NetworkService } from "@/services/device/NetworkService";
import type {
  PartRequest,
  PartTransferService,
} from "@/services/device/uploads/PartTransferService";
import { sleep } from "@/services/sleep";

import type { FakeVideoStorage } from "./fakeVideoStorage";

const MAX_PARTS_IN_FLIGHT = 2;
const TICK_MS = 100;

export interface BlobPartTransfer extends PartTransferService {
  /** The speed of the simulated link, which the parts in flight share. */
  bytesPerSec: number;
  /** While true, every part is answered with status 500 without reaching the server. */
  isFailing: boolean;
}

async function computeSha256(content: Blob): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest("SHA-256", await content.arrayBuffer()));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Sends slices of a Blob to the real server with fetch, each after a simulated transmission. */
export function createBlobPartTransfer(
  videoStorage: FakeVideoStorage<Blob>,
  network: NetworkService,
): BlobPartTransfer {
  let transmissionCount = 0;

  async function simulateTransmission({
    sizeBytes,
    signal,
    onProgress,
  }: PartRequest): Promise<void> {
    transmissionCount += 1;
    try {
      let bytesSent = 0;
      while (bytesSent < sizeBytes) {
        const bytesPerTick = (transfer.bytesPerSec * TICK_MS) / 1000 / transmissionCount;
        await sleep(Number.isFinite(bytesPerTick) ? TICK_MS : 0, signal);
        signal.throwIfAborted();
        if ((await network.getNetworkType()) === "none") {
          throw new Error("The network connection was lost");
        }
        bytesSent = Math.min(sizeBytes, bytesSent + Math.ceil(bytesPerTick));
        onProgress(bytesSent);
      }
    } finally {
      transmissionCount -= 1;
    }
  }

  const transfer: BlobPartTransfer = {
    bytesPerSec: Infinity,
    isFailing: false,
    isSystemManaged: false,
    hasCapacity: (inFlightCount) => inFlightCount < MAX_PARTS_IN_FLIGHT,
    async sendPart(request) {
      const { localUri, offset, sizeBytes, url, uploadToken, signal } = request;
      const body = videoStorage.readVideo(localUri).slice(offset, offset + sizeBytes);
      request.onEnqueued();
      if (transfer.isFailing) {
        return { status: 500 };
      }
      await simulateTransmission(request);
      const headers = {
        Authorization: `Bearer ${uploadToken}`,
        "Content-Type": "application/octet-stream",
        "X-Checksum-SHA256": await computeSha256(body),
      };
      const { status } = await fetch(url, { method: "PUT", headers, body, signal });
      return { status };
    },
  };
  return transfer;
}
