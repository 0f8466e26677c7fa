import { selectIsAppActive } from "@/features/connectivity/state";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext } from "@/store/types";

import { loadSites } from "./loadSites";

export const SITES_POLL_INTERVAL_MS = 60_000;

/** Polls in the foreground, because a source that falls silent produces no live frame. */
export function startSites({ dispatch, getState }: FeatureContext): Unsubscribe {
  const pollTimer = setInterval(() => {
    if (selectIsAppActive(getState())) {
      void dispatch(loadSites());
    }
  }, SITES_POLL_INTERVAL_MS);
  return () => clearInterval(pollTimer);
}
