import type { NetworkService } from "@/services/device/NetworkService";
import type { UploadServices } from "@/services/device/uploads/UploadServices";

import { type BlobPartTransfer, createBlobPartTransfer } from "./blobPartTransfer";
import { type BrowserVideoPicker, createBrowserVideoPicker } from "./browserVideoPicker";
import { createFakeBackgroundExecution } from "./fakeBackgroundExecution";
import { createFakeShareReceiver, type FakeShareReceiver } from "./fakeShareReceiver";
import { createFakeUploadNotifier } from "./fakeUploadNotifier";
import { createFakeVideoStorage, type FakeVideoStorage } from "./fakeVideoStorage";

export interface BrowserUploadServices extends UploadServices {
  videoPicker: BrowserVideoPicker;
  shareReceiver: FakeShareReceiver;
  videoStorage: FakeVideoStorage<Blob>;
  partTransfer: BlobPartTransfer;
}

/** For the preview. Videos are held in memory, so a page reload removes their source files. */
export function createBrowserUploadServices({
  network,
}: {
  network: NetworkService;
}): BrowserUploadServices {
  const videoStorage = createFakeVideoStorage<Blob>();
  return {
    videoPicker: createBrowserVideoPicker(videoStorage),
    shareReceiver: createFakeShareReceiver(),
    videoStorage,
    partTransfer: createBlobPartTransfer(videoStorage, network),
    backgroundExecution: createFakeBackgroundExecution(),
    notifier: createFakeUploadNotifier(),
  };
}
