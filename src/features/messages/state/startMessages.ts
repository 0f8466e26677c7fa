import { pushReceived } from "@/features/push/state";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { AppThunk, FeatureContext } from "@/store/types";

import { changeConfirmed } from "./actions";
import { sendPendingChanges } from "./changes/sendPendingChanges";
import { selectNeedsNextPage } from "./list/listStatusSelectors";
import { loadNextPage, refreshMessages } from "./list/listThunks";
import { filterChanged, selectIsRefreshing } from "./list/messageListSlice";
import { selectConnectionStatus, selectIsSyncEnabled, selectMessageById } from "./messageSelectors";
import { selectHasSummaryFailed, selectIsLive } from "./sync/messageSyncSlice";
import { startLiveUpdates } from "./sync/startLiveUpdates";
import { startUnreadCountSync } from "./sync/startUnreadCountSync";

export const POLL_INTERVAL_MS = 15_000;

/** Retries failed requests, and substitutes for the WebSocket while that is down. */
function pollInbox(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (!selectIsSyncEnabled(state)) {
      return;
    }
    void dispatch(sendPendingChanges());
    const isCurrent = selectConnectionStatus(state) === "live" && !selectHasSummaryFailed(state);
    if (!isCurrent && !selectIsRefreshing(state)) {
      void dispatch(refreshMessages());
    }
  };
}

export function startMessages(context: FeatureContext): Unsubscribe {
  const { dispatch, getState, startListening } = context;

  startListening({ actionCreator: filterChanged, effect: () => dispatch(refreshMessages()) });

  startListening({
    predicate: (_action, state) => selectNeedsNextPage(state),
    effect: () => dispatch(loadNextPage()),
  });

  startListening({
    actionCreator: pushReceived,
    async effect({ payload: { messageId } }) {
      // The WebSocket usually delivers the message before its push arrives.
      if (messageId !== null && !selectMessageById(getState(), messageId)) {
        await dispatch(refreshMessages());
      }
    },
  });

  startListening({
    actionCreator: changeConfirmed,
    async effect({ payload: { change } }) {
      // While live, the server's messages.changed frame causes this refresh.
      if (change.kind === "readAll" && !selectIsLive(getState())) {
        await dispatch(refreshMessages());
      }
    },
  });

  startUnreadCountSync(context);
  const stopLiveUpdates = startLiveUpdates(context);
  const pollTimer = setInterval(() => dispatch(pollInbox()), POLL_INTERVAL_MS);
  return () => {
    clearInterval(pollTimer);
    stopLiveUpdates();
  };
}
