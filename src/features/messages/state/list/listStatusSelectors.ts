import type { RootState } from "@/store/types";

import { countEntriesThrough } from "../cache/messageIndex";
import { selectPendingChanges } from "../changes/pendingChangesSlice";
import { isFilterEmpty } from "../messageFilter";
import {
  selectConnectionStatus,
  selectLastUpdatedAt,
  selectListEntries,
  selectUnreadCount,
} from "../messageSelectors";
import {
  selectFilter,
  selectListSource,
  selectNextPageStatus,
  selectPageBoundary,
  selectScrollAnchor,
} from "./messageListSlice";

const PREFETCH_ROW_COUNT = 20;

/** What follows the last row. "cacheEnd" means that the server may have older messages. */
export type ListEnd = "none" | "nextPage" | "nextPageFailed" | "cacheEnd";

export type ConnectionProblem = "offline" | "unreachable";

export type EmptyListReason = ConnectionProblem | "loading" | "noMessages" | "noMatches";

export function selectConnectionProblem(state: RootState): ConnectionProblem | null {
  const status = selectConnectionStatus(state);
  return status === "offline" || status === "unreachable" ? status : null;
}

/** False when the user's changes have left no unread message for an "Unread only" page to show. */
function selectHasNextPage(state: RootState): boolean {
  const isEverythingRead =
    selectUnreadCount(state) === 0 ||
    selectPendingChanges(state).some((change) => change.kind === "readAll");
  return (
    selectPageBoundary(state) !== null && !(selectFilter(state).isUnreadOnly && isEverythingRead)
  );
}

/** Whether few rows remain below the screen, after scrolling or after rows have left the filter. */
export function selectNeedsNextPage(state: RootState): boolean {
  if (!selectHasNextPage(state) || selectNextPageStatus(state) !== "idle") {
    return false;
  }
  const entries = selectListEntries(state);
  const anchor = selectScrollAnchor(state);
  const passedCount = anchor ? countEntriesThrough(entries, anchor) : 0;
  return entries.length - passedCount < PREFETCH_ROW_COUNT;
}

export function selectListEnd(state: RootState): ListEnd {
  if (selectHasNextPage(state)) {
    return selectNextPageStatus(state) === "failed" ? "nextPageFailed" : "nextPage";
  }
  return selectConnectionProblem(state) ? "cacheEnd" : "none";
}

/** Returns null while the list has rows. */
export function selectEmptyListReason(state: RootState): EmptyListReason | null {
  if (selectListEntries(state).length > 0) {
    return null;
  }
  if (selectHasNextPage(state)) {
    return selectNextPageStatus(state) === "failed" ? "unreachable" : "loading";
  }
  const connectionProblem = selectConnectionProblem(state);
  if (connectionProblem && selectLastUpdatedAt(state) === null) {
    return connectionProblem;
  }
  if (!connectionProblem && selectListSource(state) === "cache") {
    return "loading";
  }
  return isFilterEmpty(selectFilter(state)) ? "noMessages" : "noMatches";
}
