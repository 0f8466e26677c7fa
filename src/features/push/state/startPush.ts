import { isAnyOf } from "@reduxjs/toolkit";

import { selectAuthStatus, sessionEnded, sessionStarted } from "@/features/auth/state";
import {
  appActivityChanged,
  networkTypeChanged,
  selectIsAppActive,
  selectIsOnline,
} from "@/features/connectivity/state";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { PushPayload } from "@/services/api/schema";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { AppThunk, FeatureContext } from "@/store/types";

import { loadPreferences } from "./preferencesThunks";
import { pushReceived, pushTapped } from "./pushSlice";
import { loadSnoozes } from "./snoozeThunks";
import { startRegistration } from "./startRegistration";
import { startSnoozeExpiry } from "./startSnoozeExpiry";

/** Loads the preferences and snoozes, which the user may have changed on another phone. */
function refreshPushSettings(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { crashReporter }) => {
    const state = getState();
    if (
      selectAuthStatus(state) !== "signedIn" ||
      !selectIsOnline(state) ||
      !selectIsAppActive(state)
    ) {
      return;
    }
    try {
      await Promise.all([dispatch(loadPreferences()), dispatch(loadSnoozes())]);
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
    }
  };
}

export function startPush(context: FeatureContext): Unsubscribe {
  const { dispatch, getState, startListening, services } = context;

  function clearNotifications(): void {
    services.push.clearNotifications().catch(services.crashReporter.recordError);
  }

  function handleNotification(payload: PushPayload): void {
    if (selectAuthStatus(getState()) === "signedIn" && selectIsAppActive(getState())) {
      dispatch(pushReceived(payload));
    }
  }

  startListening({ actionCreator: sessionEnded, effect: clearNotifications });
  // The gateway may still hold pushes for the user who has signed out.
  startListening({
    predicate: (_action, state, previousState) =>
      selectAuthStatus(state) !== selectAuthStatus(previousState),
    effect: () =>
      services.push.setForegroundDisplayEnabled(selectAuthStatus(getState()) === "signedIn"),
  });
  startListening({
    matcher: isAnyOf(sessionStarted, appActivityChanged, networkTypeChanged),
    effect: () => dispatch(refreshPushSettings()),
  });

  const subscriptions = [
    startRegistration(context),
    startSnoozeExpiry(context),
    services.push.onReceive(handleNotification),
    services.push.onTap((payload) => dispatch(pushTapped(payload))),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
