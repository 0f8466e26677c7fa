import { isAnyOf } from "@reduxjs/toolkit";

import { selectAuthStatus } from "@/features/auth/state";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { AppThunk, FeatureContext } from "@/store/types";

import { nextPageLoaded, refreshSucceeded } from "../actions";
import {
  messageFetched,
  messageNotFound,
  messageUpdated,
  summaryLoaded,
} from "../cache/messageCacheSlice";
import { selectIsSending, sendingFinished, sendingStarted } from "../changes/pendingChangesSlice";
import { EMPTY_FILTER } from "../messageFilter";
import { selectCanRequest, selectRevision, selectUnreadCount } from "../messageSelectors";
import { summaryFailed } from "./messageSyncSlice";

// messageCreated is absent: the cache counts a new message exactly, without a request.
const invalidatesSummary = isAnyOf(
  refreshSucceeded,
  nextPageLoaded,
  messageFetched,
  messageNotFound,
  messageUpdated,
  sendingStarted,
  sendingFinished,
);

function loadSummary(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, crashReporter }) => {
    const requestRevision = selectRevision(getState());
    try {
      const summary = await api.messages.getSummary(EMPTY_FILTER);
      if (!signal.aborted) {
        dispatch(summaryLoaded({ summary, requestRevision }));
      }
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      dispatch(summaryFailed());
    }
  };
}

/** Keeps the unread counts equal to the server's, and the app icon's badge equal to their sum. */
export function startUnreadCountSync({ startListening, services }: FeatureContext): void {
  startListening({
    matcher: invalidatesSummary,
    async effect(_action, { cancelActiveListeners, dispatch, getState, signal }) {
      cancelActiveListeners();
      // A summary that overlaps a change in transit may or may not count that change.
      if (selectCanRequest(getState()) && !selectIsSending(getState())) {
        await dispatch(loadSummary(signal));
      }
    },
  });

  startListening({
    // Pushes set the badge too, so it can differ from a count that has not changed.
    predicate: (action, state, previousState) =>
      selectAuthStatus(state) === "signedIn" &&
      (summaryLoaded.match(action) ||
        selectUnreadCount(state) !== selectUnreadCount(previousState)),
    effect: (_action, { getState }) =>
      services.push
        .setBadgeCount(selectUnreadCount(getState()))
        .catch(services.crashReporter.recordError),
  });
}
