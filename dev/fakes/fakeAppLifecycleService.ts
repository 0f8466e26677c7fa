import type { AppLifecycleService } from "@/services/device/AppLifecycleService";

import { createObservableValue } from "./createObservableValue";

export interface FakeAppLifecycleService extends AppLifecycleService {
  setActive(isActive: boolean): void;
}

export function createFakeAppLifecycleService(): FakeAppLifecycleService {
  const isActive = createObservableValue(true);
  return {
    isActive: isActive.getValue,
    onActivityChange: isActive.subscribe,
    setActive: isActive.setValue,
    hideSplashScreen: () => undefined,
  };
}
