import type { AppLifecycleService } from "@/services/device/AppLifecycleService";
import type { Services } from "@/services/Services";
import { sleep } from "@/services/sleep";

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 200;

function waitUntilActive(appLifecycle: AppLifecycleService): Promise<void> {
  if (appLifecycle.isActive()) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const unsubscribe = appLifecycle.onActivityChange((isActive) => {
      if (isActive) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/**
 * Reads key with retries, because a slice that is not read is overwritten with its initial state.
 * A retry waits for the foreground: iOS can launch the app before the phone's first unlock, while
 * its files are still encrypted.
 */
export async function readStorageItem(
  { storage, appLifecycle }: Services,
  key: string,
): Promise<string | null> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await storage.getItem(key);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
    await waitUntilActive(appLifecycle);
    await sleep(RETRY_DELAY_MS);
  }
}
