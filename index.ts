import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { nativeApplicationVersion } from "expo-application";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/App";
import { completePendingSignOuts } from "@/features/auth/state";
import { resumeUploadsInBackground } from "@/features/uploads/state";
import { createExpoHapticsService } from "@/services/device/expoHapticsService";
import { createExpoImageCacheService } from "@/services/device/expoImageCacheService";
import { createExpoImageSharingService } from "@/services/device/expoImageSharingService";
import { createExpoLinkService } from "@/services/device/expoLinkService";
import { createExpoLocalizationService } from "@/services/device/expoLocalizationService";
import { createExpoNetworkService } from "@/services/device/expoNetworkService";
import { createExpoOrientationService } from "@/services/device/expoOrientationService";
import { createExpoPushService } from "@/services/device/expoPushService";
import { createExpoSecureStore } from "@/services/device/expoSecureStore";
import { createFirebaseCrashReporter } from "@/services/device/firebaseCrashReporter";
import { createNativeAppearanceService } from "@/services/device/nativeAppearanceService";
import { createNativeAppLifecycleService } from "@/services/device/nativeAppLifecycleService";
import { createNativeUploadServices } from "@/services/device/uploads/nativeUploadServices";
import { defineResumeUploadsTask } from "@/services/device/uploads/resumeUploadsTask";
import { createToastService } from "@/services/toastService";
import { createAppRuntime } from "@/store/createAppRuntime";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set; expected the server's base URL");
}

void preventAutoHideAsync();

const { services, store, startup } = createAppRuntime(apiUrl, {
  appearance: createNativeAppearanceService(),
  appLifecycle: createNativeAppLifecycleService(),
  appVersion: nativeApplicationVersion ?? "",
  crashReporter: createFirebaseCrashReporter(),
  haptics: createExpoHapticsService(),
  imageCache: createExpoImageCacheService(),
  imageSharing: createExpoImageSharingService(),
  links: createExpoLinkService(),
  localization: createExpoLocalizationService(),
  network: createExpoNetworkService(),
  orientation: createExpoOrientationService(),
  push: createExpoPushService(),
  secureStore: createExpoSecureStore(),
  storage: AsyncStorage,
  toast: createToastService(),
  uploads: createNativeUploadServices(),
});

// The system runs this task without mounting App, so it is defined at module scope.
defineResumeUploadsTask(async () => {
  await startup;
  await store.dispatch(completePendingSignOuts());
  await store.dispatch(resumeUploadsInBackground());
});

registerRootComponent(() =>
  createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services, store }),
  ),
);
