import { createAction, type UnknownAction } from "@reduxjs/toolkit";

import { selectAuthStatus, sessionEnded, sessionStarted } from "@/features/auth/state";
import {
  appActivityChanged,
  networkTypeChanged,
  selectIsAppActive,
  selectIsOnline,
} from "@/features/connectivity/state";
import { selectLanguage } from "@/features/settings/state";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { AppThunk, FeatureContext, RootState } from "@/store/types";

import {
  configureChannels,
  readPushPermission,
  registerDevice,
  requestPushPermission,
} from "./deviceThunks";
import { registrationFailed, selectRegistrationStatus } from "./pushSlice";

export const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

const tokenChanged = createAction("push/tokenChanged");

function affectsRegistration(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  if (networkTypeChanged.match(action)) {
    return selectIsOnline(state) && selectRegistrationStatus(state) === "failed";
  }
  return (
    sessionStarted.match(action) ||
    sessionEnded.match(action) ||
    tokenChanged.match(action) ||
    (appActivityChanged.match(action) && action.payload) ||
    selectLanguage(state) !== selectLanguage(previousState)
  );
}

function prepareNotifications({ mayPrompt }: { mayPrompt: boolean }): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Android 13 shows no prompt before a channel exists.
    await dispatch(configureChannels());
    const permission = await dispatch(readPushPermission());
    if (permission === "undetermined" && mayPrompt) {
      await dispatch(requestPushPermission());
    }
  };
}

/** Keeps the permission, and this phone's token and language on the server, current while signed in. */
export function startRegistration({
  dispatch,
  getState,
  startListening,
  services,
}: FeatureContext): Unsubscribe {
  startListening({
    predicate: affectsRegistration,
    async effect(action, listener) {
      listener.cancelActiveListeners();
      if (selectAuthStatus(getState()) !== "signedIn") {
        return;
      }
      const mayPrompt = sessionStarted.match(action) && selectIsAppActive(getState());
      await listener.pause(
        dispatch(prepareNotifications({ mayPrompt })).catch(services.crashReporter.recordError),
      );

      for (let attemptIndex = 0; ; attemptIndex += 1) {
        try {
          await dispatch(registerDevice());
          return;
        } catch (error) {
          listener.throwIfCancelled();
          dispatch(registrationFailed());
          if (attemptIndex === 0) {
            reportUnexpectedError(services.crashReporter, error);
          }
        }
        await listener.delay(
          Math.min(INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS),
        );
      }
    },
  });

  return services.push.onTokenChange(() => dispatch(tokenChanged()));
}
