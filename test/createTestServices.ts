import { createFakeApi } from "@dev/fakes/api/createFakeApi";
import { createFakeBackend } from "@dev/fakes/api/fakeBackend";
import { createFakeAppearanceService } from "@dev/fakes/fakeAppearanceService";
import { createFakeAppLifecycleService } from "@dev/fakes/fakeAppLifecycleService";
import { createFakeCrashReporter } from "@dev/fakes/fakeCrashReporter";
import { createFakeNetworkService } from "@dev/fakes/fakeNetworkService";
import { createFakeSecureStore } from "@dev/fakes/fakeSecureStore";
import { createFakeStorage } from "@dev/fakes/fakeStorage";
import { createFakeUploadServices } from "@dev/fakes/uploads/fakeUploadServices";

import { createFakePushService } from "./fakePushService";

export type TestServices = ReturnType<typeof createTestServices>;

/** One phone and its server. Services without state are Jest mocks. */
export function createTestServices() {
  const network = createFakeNetworkService();
  const backend = createFakeBackend(() => network.getCurrentNetworkType() !== "none");
  const api = createFakeApi(backend);

  return {
    api,
    backend,
    network,
    appearance: createFakeAppearanceService(),
    appLifecycle: createFakeAppLifecycleService(),
    appVersion: "1.0.0",
    crashReporter: createFakeCrashReporter(),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    imageCache: { clear: jest.fn().mockResolvedValue(undefined) },
    imageSharing: { shareImage: jest.fn().mockResolvedValue(undefined) },
    links: {
      openWebPage: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    localization: { getSystemLanguages: jest.fn(() => ["en"]) },
    orientation: {
      allowRotation: jest.fn().mockResolvedValue(undefined),
      lockPortrait: jest.fn().mockResolvedValue(undefined),
    },
    push: createFakePushService(),
    secureStore: createFakeSecureStore(),
    storage: createFakeStorage(),
    toast: { showError: jest.fn(), showSuccess: jest.fn(), showInfo: jest.fn() },
    uploads: createFakeUploadServices(api.uploads),
  };
}
