import type { VideoSelection } from "@/services/device/uploads/IncomingVideo";
import type { UploadServices } from "@/services/device/uploads/UploadServices";
import type { VideoPicker } from "@/services/device/uploads/VideoPicker";
import type { FakeUploadsApi } from "@dev/fakes/api/fakeUploadsApi";

import {
  createFakeBackgroundExecution,
  type FakeBackgroundExecution,
} from "./fakeBackgroundExecution";
import { createFakePartTransfer, type FakePartTransfer } from "./fakePartTransfer";
import { createFakeShareReceiver, type FakeShareReceiver } from "./fakeShareReceiver";
import { createFakeUploadNotifier, type FakeUploadNotifier } from "./fakeUploadNotifier";
import { createFakeVideoStorage, type FakeVideoStorage } from "./fakeVideoStorage";

/** For Jest. A test replaces the methods of `videoPicker` to script a selection. */
export interface FakeUploadServices extends UploadServices {
  shareReceiver: FakeShareReceiver;
  videoStorage: FakeVideoStorage<Uint8Array>;
  partTransfer: FakePartTransfer;
  backgroundExecution: FakeBackgroundExecution;
  notifier: FakeUploadNotifier;
}

export function createDismissedVideoPicker(): VideoPicker {
  const getEmptySelection = async (): Promise<VideoSelection> => ({ videos: [], failure: null });
  return { pickVideos: getEmptySelection, getPendingSelection: getEmptySelection };
}

export function createFakeUploadServices(api: FakeUploadsApi): FakeUploadServices {
  const videoStorage = createFakeVideoStorage<Uint8Array>();
  return {
    videoPicker: createDismissedVideoPicker(),
    shareReceiver: createFakeShareReceiver(),
    videoStorage,
    partTransfer: createFakePartTransfer(api, videoStorage),
    backgroundExecution: createFakeBackgroundExecution(),
    notifier: createFakeUploadNotifier(),
  };
}
