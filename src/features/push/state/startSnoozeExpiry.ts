import { appActivityChanged } from "@/features/connectivity/state";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext } from "@/store/types";

import { selectActiveSnoozes, snoozeEnded } from "./snoozesSlice";

/** Bounds the error after a change of the phone's clock. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** Removes each snooze at its end time. */
export function startSnoozeExpiry({
  dispatch,
  getState,
  startListening,
}: FeatureContext): Unsubscribe {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function checkNextSnooze(): void {
    clearTimeout(expiryTimer);
    const [nextSnooze] = selectActiveSnoozes(getState());
    if (!nextSnooze) {
      return;
    }
    const remainingMs = Date.parse(nextSnooze.endsAt) - Date.now();
    if (remainingMs > 0) {
      expiryTimer = setTimeout(checkNextSnooze, Math.min(remainingMs, MAX_CHECK_INTERVAL_MS));
    } else {
      dispatch(snoozeEnded(nextSnooze.cameraId));
    }
  }

  startListening({
    // Timers do not run while the app is suspended.
    predicate: (action, state, previousState) =>
      appActivityChanged.match(action) ||
      selectActiveSnoozes(state) !== selectActiveSnoozes(previousState),
    effect: checkNextSnooze,
  });
  checkNextSnooze();
  return () => clearTimeout(expiryTimer);
}
