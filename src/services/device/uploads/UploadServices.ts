import type { BackgroundExecution } from "./BackgroundExecution";
import type { PartTransferService } from "./PartTransferService";
import type { ShareReceiver } from "./ShareReceiver";
import type { UploadNotifier } from "./UploadNotifier";
import type { VideoPicker } from "./VideoPicker";
import type { VideoStorage } from "./VideoStorage";

/** The device capabilities that the uploads feature depends on. */
export interface UploadServices {
  videoPicker: VideoPicker;
  shareReceiver: ShareReceiver;
  videoStorage: VideoStorage;
  partTransfer: PartTransferService;
  backgroundExecution: BackgroundExecution;
  notifier: UploadNotifier;
}
