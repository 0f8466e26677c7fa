import type { MessageFilter } from "@/services/api/messagesApi";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { AppThunk, RootState } from "@/store/types";

import { selectFilter, selectIsRefreshing, selectPageBoundary } from "../list/messageListSlice";
import { coversWholeSeverities, isAllowed } from "../messageFilter";
import { getGreaterId } from "../messageIds";
import {
  selectConnectionStatus,
  selectGreatestId,
  selectLastCountedId,
  selectListEntries,
  selectMessageById,
  selectUnreadCounts,
} from "../messageSelectors";
import { SEVERITIES } from "../unreadCounts";

/** What "Mark all read" applies to. It is fixed before the user confirms it. */
export interface ReadAllScope {
  filter: MessageFilter;
  maxMessageId: string;
  /** Null when only the server knows the count and it cannot be reached. */
  unreadCount: number | null;
}

/**
 * A summary can count a message that is not cached. In a current list, that is a delayed message
 * below the loaded pages. Otherwise it may be a new alert that the user has not seen.
 */
function selectMaxMessageId(state: RootState): string | null {
  const isListCurrent = selectConnectionStatus(state) === "live" && !selectIsRefreshing(state);
  const greatestId = selectGreatestId(state);
  return isListCurrent ? getGreaterId(greatestId, selectLastCountedId(state)) : greatestId;
}

/** Returns null when messages that are not loaded may match the filter. */
function countUnreadLocally(state: RootState): number | null {
  const { filter, source, boundary } = state.messageList;
  const counts = selectUnreadCounts(state);
  const severityCount = SEVERITIES.filter((severity) =>
    isAllowed(filter.severities, severity),
  ).reduce((sum, severity) => sum + counts[severity], 0);
  const listedCount = selectListEntries(state).filter(
    (entry) => !selectMessageById(state, entry.id)?.read,
  ).length;

  if (source === "server" && boundary === null) {
    return listedCount;
  }
  if (coversWholeSeverities(filter) || severityCount === 0) {
    // The summary arrives after the first page.
    return Math.max(severityCount, listedCount);
  }
  return null;
}

function countUnreadMatches(): AppThunk<Promise<number | null>> {
  return async (_dispatch, getState, { api, crashReporter }) => {
    const localCount = countUnreadLocally(getState());
    if (localCount !== null || !selectPageBoundary(getState())) {
      return localCount;
    }
    try {
      return (await api.messages.getSummary(selectFilter(getState()))).unreadCount;
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      return null;
    }
  };
}

/** Resolves with null when no unread message matches the current filter; never rejects. */
export function getReadAllScope(): AppThunk<Promise<ReadAllScope | null>> {
  return async (dispatch, getState) => {
    const filter = selectFilter(getState());
    const maxMessageId = selectMaxMessageId(getState());
    const unreadCount = await dispatch(countUnreadMatches());
    return maxMessageId === null || unreadCount === 0
      ? null
      : { filter, maxMessageId, unreadCount };
  };
}
