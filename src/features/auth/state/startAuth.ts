import { createAction, isAnyOf } from "@reduxjs/toolkit";

import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext } from "@/store/types";

import {
  selectAuthStatus,
  selectCurrentUser,
  sessionEnded,
  sessionNotFound,
  sessionStarted,
} from "./authSlice";
import { completePendingSignOuts } from "./authThunks";

export const SIGN_OUT_RETRY_DELAY_MS = 30_000;

const networkConnected = createAction("auth/networkConnected");

function startCrashReporterSync({ getState, startListening, services }: FeatureContext): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: () => services.crashReporter.setUserId(selectCurrentUser(getState())?.id ?? null),
  });
}

/** Retries each sign-out until the server has it. */
function startSignOutRetries({ dispatch, startListening, services }: FeatureContext): Unsubscribe {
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

/**
 * Deletes the camera images when a session ends. Android's image cache cannot be cleared from a
 * background task, so this is repeated whenever the app is opened while signed out.
 */
function startImageCleanup({ getState, startListening, services }: FeatureContext): Unsubscribe {
  function clearImages(): void {
    services.imageCache.clear().catch(services.crashReporter.recordError);
  }

  startListening({ matcher: isAnyOf(sessionEnded, sessionNotFound), effect: clearImages });

  return services.appLifecycle.onActivityChange((isActive) => {
    if (isActive && selectAuthStatus(getState()) === "signedOut") {
      clearImages();
    }
  });
}

export function startAuth(context: FeatureContext): Unsubscribe {
  startCrashReporterSync(context);
  const subscriptions = [startSignOutRetries(context), startImageCleanup(context)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
