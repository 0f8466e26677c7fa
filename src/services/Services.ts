import type { Api } from "./api/createApi";
import type { AppearanceService } from "./device/AppearanceService";
import type { AppLifecycleService } from "./device/AppLifecycleService";
import type { CrashReporter } from "./device/CrashReporter";
import type { HapticsService } from "./device/HapticsService";
import type { ImageCacheService } from "./device/ImageCacheService";
import type { ImageSharingService } from "./device/ImageSharingService";
import type { KeyValueStorage } from "./device/KeyValueStorage";
import type { LinkService } from "./device/LinkService";
import type { LocalizationService } from "./device/LocalizationService";
import type { NetworkService } from "./device/NetworkService";
import type { OrientationService } from "./device/OrientationService";
import type { PushService } from "./device/PushService";
import type { SecureStore } from "./device/SecureStore";
import type { UploadServices } from "./device/uploads/UploadServices";
import type { ToastService } from "./toastService";

/** The phone's capabilities. An entry point supplies native implementations or fakes. */
export interface DeviceServices {
  appearance: AppearanceService;
  appLifecycle: AppLifecycleService;
  appVersion: string;
  crashReporter: CrashReporter;
  haptics: HapticsService;
  imageCache: ImageCacheService;
  imageSharing: ImageSharingService;
  links: LinkService;
  localization: LocalizationService;
  network: NetworkService;
  orientation: OrientationService;
  push: PushService;
  secureStore: SecureStore;
  storage: KeyValueStorage;
  toast: ToastService;
  uploads: UploadServices;
}

export interface Services extends DeviceServices {
  api: Api;
}
