import { createAction, isAnyOf } from "@reduxjs/toolkit";

import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext } from "@/store/types";

import { selectCurrentUser, sessionEnded, sessionNotFound, sessionStarted } from "./authSlice";
import { completePendingSignOuts } from "./authThunks";

export const SIGN_OUT_RETRY_DELAY_MS = 30_000;

const networkConnected = createAction("auth/networkConnected");

/** Keeps the crash reporter's user id current and retries sign-outs until the server has them. */
export function startAuth({
  dispatch,
  getState,
  startListening,
  services,
}: FeatureContext): Unsubscribe {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: () => services.crashReporter.setUserId(selectCurrentUser(getState())?.id ?? null),
  });

  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded, sessionNotFound, networkConnected),
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      while (!(await listener.pause(dispatch(completePendingSignOuts())))) {
        await listener.delay(SIGN_OUT_RETRY_DELAY_MS);
      }
    },
  });

  return services.network.onNetworkTypeChange((networkType) => {
    if (networkType !== "none") {
      dispatch(networkConnected());
    }
  });
}
