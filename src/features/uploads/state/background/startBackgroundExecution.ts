import { selectIsAppActive } from "@/features/connectivity/state";
import { sleep } from "@/services/sleep";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext } from "@/store/types";

import { selectNetworkCondition, selectQueue } from "../selectors";
import { selectCurrentUploadProgress } from "./backgroundSelectors";
import { buildProgressNotification } from "./uploadNotifications";

export const MAX_NETWORK_WAIT_MS = 10 * 60_000;
const NOTIFICATION_INTERVAL_MS = 1_000;

/**
 * Holds background execution while the queue has uploads. After MAX_NETWORK_WAIT_MS in the
 * background without a usable network it is released, and the periodic resume task takes over.
 */
export function startBackgroundExecution({
  getState,
  startListening,
  services,
}: FeatureContext): Unsubscribe {
  const { backgroundExecution } = services.uploads;
  const controller = new AbortController();
  let isRunning = false;

  async function runUntilQueueIsIdle(): Promise<void> {
    let wasAppActive = false;
    let deadlineMs = Date.now() + MAX_NETWORK_WAIT_MS;
    while (!controller.signal.aborted) {
      const state = getState();
      const progress = selectCurrentUploadProgress(state);
      const isAppActive = selectIsAppActive(state);
      if (isAppActive || selectNetworkCondition(state) === "usable") {
        deadlineMs = Date.now() + MAX_NETWORK_WAIT_MS;
      }
      if (progress === null || Date.now() >= deadlineMs) {
        return;
      }
      // The system can revoke the grant without an event, so each return to the app renews it.
      const applyNotification =
        isAppActive && !wasAppActive
          ? backgroundExecution.start
          : backgroundExecution.updateNotification;
      await applyNotification(buildProgressNotification(progress)).catch(
        services.crashReporter.recordError,
      );
      wasAppActive = isAppActive;
      await sleep(NOTIFICATION_INTERVAL_MS, controller.signal);
    }
  }

  startListening({
    predicate: (_action, state) =>
      !isRunning && selectIsAppActive(state) && selectQueue(state).length > 0,
    async effect() {
      isRunning = true;
      try {
        await runUntilQueueIsIdle();
      } finally {
        isRunning = false;
        await backgroundExecution.stop();
      }
    },
  });
  return () => controller.abort();
}
