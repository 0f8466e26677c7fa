import { Platform } from "react-native";

import { createAndroidPartTransfer, createIosPartTransfer } from "./expoPartTransfer";
import { createAndroidShareReceiver, createIosShareReceiver } from "./expoShareReceiver";
import { createExpoUploadNotifier } from "./expoUploadNotifier";
import { createExpoVideoPicker } from "./expoVideoPicker";
import { createExpoVideoStorage } from "./expoVideoStorage";
import { createNativeBackgroundExecution } from "./nativeBackgroundExecution";
import type { UploadServices } from "./UploadServices";

export function createNativeUploadServices(): UploadServices {
  const isIos = Platform.OS === "ios";
  return {
    videoPicker: createExpoVideoPicker(),
    shareReceiver: isIos ? createIosShareReceiver() : createAndroidShareReceiver(),
    videoStorage: createExpoVideoStorage(),
    partTransfer: isIos ? createIosPartTransfer() : createAndroidPartTransfer(),
    backgroundExecution: createNativeBackgroundExecution(),
    notifier: createExpoUploadNotifier(),
  };
}
