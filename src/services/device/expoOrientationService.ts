import { lockAsync, OrientationLock, unlockAsync } from "expo-screen-orientation";

import type { OrientationService } from "./OrientationService";

export function createExpoOrientationService(): OrientationService {
  return {
    allowRotation: unlockAsync,
    lockPortrait: () => lockAsync(OrientationLock.PORTRAIT_UP),
  };
}
