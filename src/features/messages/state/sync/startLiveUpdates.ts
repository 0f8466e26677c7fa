import { selectNetworkType } from "@/features/connectivity/state";
import { selectLanguage } from "@/features/settings/state";
import type { ServerFrame } from "@/services/api/schema";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext, RootState } from "@/store/types";

import { liveUpdatesEnded, messageCreated, messageUpdated } from "../cache/messageCacheSlice";
import { refreshMessages, syncInbox } from "../list/listThunks";
import { selectIsSyncEnabled } from "../messageSelectors";
import { liveUpdatesStarted, selectIsLive } from "./messageSyncSlice";

// A socket does not survive a network handover, and the server writes titles in its language.
const CONNECTION_SELECTORS: ((state: RootState) => unknown)[] = [
  selectIsSyncEnabled,
  selectNetworkType,
  selectLanguage,
];

/** Keeps the WebSocket open while sync is enabled, and refetches whenever frames may be missing. */
export function startLiveUpdates(context: FeatureContext): Unsubscribe {
  const { dispatch, getState, startListening, services } = context;
  let unsubscribe: Unsubscribe | null = null;

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case "ready":
        dispatch(liveUpdatesStarted());
        void dispatch(syncInbox());
        break;
      case "message.created":
        dispatch(messageCreated(frame.message));
        break;
      case "message.updated":
        dispatch(messageUpdated(frame.message));
        break;
      case "messages.changed":
        void dispatch(refreshMessages());
        break;
      case "pong":
        break;
    }
  }

  function markDisconnected(): void {
    if (selectIsLive(getState())) {
      dispatch(liveUpdatesEnded(new Date().toISOString()));
    }
  }

  function handleDisconnect(): void {
    if (selectIsLive(getState())) {
      // The result tells a dropped socket from an unreachable server.
      void dispatch(refreshMessages());
    }
    markDisconnected();
  }

  function restartConnection(): void {
    unsubscribe?.();
    unsubscribe = null;
    markDisconnected();
    if (selectIsSyncEnabled(getState())) {
      // The list does not wait for the socket, which a firewall may block.
      void dispatch(syncInbox());
      unsubscribe = services.api.live.subscribe({
        onFrame: handleFrame,
        onDisconnect: handleDisconnect,
      });
    }
  }

  startListening({
    predicate: (_action, state, previousState) =>
      CONNECTION_SELECTORS.some((selectValue) => selectValue(state) !== selectValue(previousState)),
    effect: restartConnection,
  });
  return () => unsubscribe?.();
}
