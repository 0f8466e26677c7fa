import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

import { selectAuthStatus } from "@/features/auth/state";
import { selectIsAppActive, selectIsOnline } from "@/features/connectivity/state";
import type { Message } from "@/services/api/schema";
import type { RootState } from "@/store/types";

import { countEntriesThrough, type MessageIndex, removeEntries } from "./cache/messageIndex";
import { getRecord, type MessageTable } from "./cache/messageTable";
import { applyChanges } from "./changes/pendingChange";
import { selectPendingChanges } from "./changes/pendingChangesSlice";
import { listHiddenIds } from "./list/hiddenIds";
import { selectFilter, selectHasRefreshFailed, selectPageBoundary } from "./list/messageListSlice";
import { isFilterEmpty } from "./messageFilter";
import { selectIsLive } from "./sync/messageSyncSlice";
import { applyChangesToCounts, type UnreadCounts } from "./unreadCounts";

export type ConnectionStatus = "live" | "connecting" | "unreachable" | "offline";

// Keeps only the last result. The default WeakMap cache delays the collection of every old index.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

const selectTable = (state: RootState): MessageTable => state.messageCache.table;
const selectIndex = (state: RootState): MessageIndex => state.messageCache.index;
const selectServerCounts = (state: RootState): UnreadCounts => state.messageCache.unreadCounts;

export const selectRevision = (state: RootState): number => state.messageCache.revision;
export const selectGreatestId = (state: RootState): string | null => state.messageCache.greatestId;
export const selectLastCountedId = (state: RootState): string | null =>
  state.messageCache.lastCountedId;
export const selectLastUpdatedAt = (state: RootState): string | null =>
  state.messageCache.lastUpdatedAt;

/** Whether the last summary found any message, read or unread. */
export const selectHasMessages = (state: RootState): boolean => selectLastCountedId(state) !== null;

/** Returns the cached message with the pending changes applied. */
export function selectMessageById(state: RootState, messageId: string): Message | undefined {
  const record = getRecord(selectTable(state), messageId);
  return record && applyChanges(record.message, selectPendingChanges(state));
}

export const selectUnreadCounts = createSelector(
  [selectServerCounts, selectTable, selectPendingChanges],
  applyChangesToCounts,
);

export function selectUnreadCount(state: RootState): number {
  const { critical, warning, info } = selectUnreadCounts(state);
  return critical + warning + info;
}

const selectLoadedEntries = createSelector([selectIndex, selectPageBoundary], (index, boundary) => {
  const loadedCount = boundary ? countEntriesThrough(index, boundary.lastEntry) : index.length;
  return loadedCount < index.length ? index.slice(0, loadedCount) : index;
});

function haveSameItems(items: readonly unknown[], otherItems: readonly unknown[]): boolean {
  return (
    items.length === otherItems.length && items.every((item, index) => item === otherItems[index])
  );
}

const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: haveSameItems } };

const selectHiddenIds = createSelector(
  [selectTable, selectFilter, selectPendingChanges],
  listHiddenIds,
  KEEP_EQUAL_RESULT,
);

const selectFilteredEntries = createSelector(
  [selectLoadedEntries, selectHiddenIds],
  removeEntries,
  KEEP_EQUAL_RESULT,
);

/** Returns the Inbox's rows. The array changes only when a row is added or removed. */
export function selectListEntries(state: RootState): MessageIndex {
  return isFilterEmpty(selectFilter(state))
    ? selectLoadedEntries(state)
    : selectFilteredEntries(state);
}

export function selectConnectionStatus(state: RootState): ConnectionStatus {
  if (!selectIsOnline(state)) {
    return "offline";
  }
  if (selectHasRefreshFailed(state)) {
    return "unreachable";
  }
  return selectIsLive(state) ? "live" : "connecting";
}

export function selectCanRequest(state: RootState): boolean {
  return selectAuthStatus(state) === "signedIn" && selectIsOnline(state);
}

/** Whether the Inbox is kept current: signed in, online and in the foreground. */
export function selectIsSyncEnabled(state: RootState): boolean {
  return selectCanRequest(state) && selectIsAppActive(state);
}
