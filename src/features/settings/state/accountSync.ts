import type { UnknownAction } from "@reduxjs/toolkit";

import {
  refreshAccount,
  selectCurrentUser,
  sessionStarted,
  updateAccount,
  userUpdated,
} from "@/features/auth/state";
import {
  appActivityChanged,
  networkTypeChanged,
  selectIsOnline,
} from "@/features/connectivity/state";
import { i18n } from "@/locales/i18n";
import { isExpectedError, reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { AppThunk, FeatureContext, RootState } from "@/store/types";

import {
  displaySettingsChanged,
  selectUnsyncedChanges,
  unsyncedChangesCleared,
} from "./settingsSlice";

function canSync(state: RootState): boolean {
  return selectCurrentUser(state) !== null && selectIsOnline(state);
}

function isSyncTrigger(action: UnknownAction): boolean {
  const isForegrounded = appActivityChanged.match(action) && action.payload;
  return isForegrounded || sessionStarted.match(action) || networkTypeChanged.match(action);
}

/** Sends one request at a time until no change is left, so the last choice is saved last. */
function sendUnsyncedChanges(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getChanges = (): ReturnType<typeof selectUnsyncedChanges> =>
      selectUnsyncedChanges(getState());
    while (Object.keys(getChanges()).length > 0) {
      const sentChanges = getChanges();
      await dispatch(updateAccount(sentChanges));
      if (getChanges() === sentChanges) {
        dispatch(unsyncedChangesCleared());
      }
    }
  };
}

function revertUnsyncedChanges(): AppThunk {
  return (dispatch, getState, { toast }) => {
    const user = selectCurrentUser(getState());
    if (user !== null) {
      dispatch(unsyncedChangesCleared());
      dispatch(userUpdated(user));
      toast.showError(i18n.t("settings:saveFailed"));
    }
  };
}

/** Keeps language and appearance equal on this phone and in the account. */
export function startAccountSync({ dispatch, startListening, services }: FeatureContext): void {
  startListening({
    predicate: (action, state) =>
      (isSyncTrigger(action) || displaySettingsChanged.match(action)) && canSync(state),
    async effect(_action, listener) {
      listener.unsubscribe();
      try {
        await dispatch(sendUnsyncedChanges());
      } catch (error) {
        // After an expected error the changes stay applied and are sent on the next trigger.
        if (!isExpectedError(error)) {
          services.crashReporter.recordError(error);
          dispatch(revertUnsyncedChanges());
        }
      }
      listener.subscribe();
    },
  });

  startListening({
    predicate: (action, state) => isSyncTrigger(action) && canSync(state),
    async effect() {
      try {
        await dispatch(refreshAccount());
      } catch (error) {
        reportUnexpectedError(services.crashReporter, error);
      }
    },
  });
}
