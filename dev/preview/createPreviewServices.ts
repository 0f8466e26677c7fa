import AsyncStorage from "@react-native-async-storage/async-storage";

import type { DeviceServices } from "@/services/Services";
import { createToastService } from "@/services/toastService";
import { type BrowserPushService, createBrowserPushService } from "@dev/fakes/browserPushService";
import { createBrowserSecureStore } from "@dev/fakes/browserSecureStore";
import {
  createFakeAppearanceService,
  type FakeAppearanceService,
} from "@dev/fakes/fakeAppearanceService";
import {
  createFakeAppLifecycleService,
  type FakeAppLifecycleService,
} from "@dev/fakes/fakeAppLifecycleService";
import { createFakeNetworkService, type FakeNetworkService } from "@dev/fakes/fakeNetworkService";
import {
  type BrowserUploadServices,
  createBrowserUploadServices,
} from "@dev/fakes/uploads/browserUploadServices";

import { failRequestsWhileOffline } from "./failRequestsWhileOffline";

export interface PreviewServices extends DeviceServices {
  appLifecycle: FakeAppLifecycleService;
  network: FakeNetworkService;
  push: BrowserPushService;
  uploads: BrowserUploadServices;
}

function createBrowserAppearanceService(): FakeAppearanceService {
  const appearance = createFakeAppearanceService();
  const darkQuery = window.matchMedia("(prefers-color-scheme: dark)");
  const updateScheme = (): void =>
    appearance.setSystemColorScheme(darkQuery.matches ? "dark" : "light");
  darkQuery.addEventListener("change", updateScheme);
  updateScheme();
  return appearance;
}

/** Keeps the chosen network type across a reload, which stands for a relaunch of the app. */
function createBrowserNetworkService(): FakeNetworkService {
  const storageKey = "preview.networkType";
  const network = createFakeNetworkService();
  const storedType = sessionStorage.getItem(storageKey);
  network.setNetworkType(storedType === "none" || storedType === "cellular" ? storedType : "wifi");
  network.onNetworkTypeChange((networkType) => sessionStorage.setItem(storageKey, networkType));
  return network;
}

export function createPreviewServices(apiUrl: string): PreviewServices {
  const network = createBrowserNetworkService();
  const toast = createToastService();
  const openTab = async (url: string): Promise<void> => void window.open(url, "_blank", "noopener");
  failRequestsWhileOffline(network);

  return {
    appearance: createBrowserAppearanceService(),
    appLifecycle: createFakeAppLifecycleService(),
    appVersion: "1.0.0",
    crashReporter: { recordError: (error) => console.error(error), setUserId: () => undefined },
    haptics: {
      playSelection: () => undefined,
      playSuccess: () => undefined,
      playWarning: () => undefined,
    },
    imageCache: { clear: async () => undefined },
    imageSharing: { shareImage: ({ url }) => openTab(url) },
    links: {
      openWebPage: openTab,
      openSystemSettings: async () => toast.showInfo("Set permissions in the preview's controls."),
    },
    localization: {
      getSystemLanguages: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    },
    network,
    orientation: { allowRotation: async () => undefined, lockPortrait: async () => undefined },
    push: createBrowserPushService({ apiUrl }),
    secureStore: createBrowserSecureStore(),
    storage: AsyncStorage,
    toast,
    uploads: createBrowserUploadServices({ network }),
  };
}
