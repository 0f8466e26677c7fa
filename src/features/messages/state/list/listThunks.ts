import { loadSites } from "@/features/sites/state";
import type { MessageFilter, MessagesApi } from "@/services/api/messagesApi";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { AppThunk } from "@/store/types";

import { type MessageRange, nextPageLoaded, refreshSucceeded } from "../actions";
import { createIndexEntry, type IndexEntry, isNewer } from "../cache/messageIndex";
import { sendPendingChanges } from "../changes/sendPendingChanges";
import { selectCanRequest, selectRevision } from "../messageSelectors";
import {
  nextPageFailed,
  nextPageStarted,
  refreshFailed,
  refreshStarted,
  scrollAnchorChanged,
  selectPageBoundary,
  selectScrollAnchor,
} from "./messageListSlice";

const PAGE_SIZE = 50;
const MAX_REFRESH_MESSAGE_COUNT = 1_000;

type Page = Pick<MessageRange, "messages" | "end">;

async function fetchPage(
  api: MessagesApi,
  filter: MessageFilter,
  cursor: string | null,
): Promise<Page> {
  const { results: messages, nextCursor } = await api.listMessages({
    filter,
    cursor,
    limit: PAGE_SIZE,
  });
  const lastMessage = messages.at(-1);
  const end =
    nextCursor && lastMessage ? { lastEntry: createIndexEntry(lastMessage), nextCursor } : null;
  return { messages, end };
}

/** Fetches the first page, and the following pages until they include anchor. */
async function fetchPagesThrough(
  api: MessagesApi,
  filter: MessageFilter,
  anchor: IndexEntry | null,
): Promise<Page> {
  let { messages, end } = await fetchPage(api, filter, null);
  while (
    anchor &&
    end &&
    isNewer(end.lastEntry, anchor) &&
    messages.length < MAX_REFRESH_MESSAGE_COUNT
  ) {
    const page = await fetchPage(api, filter, end.nextCursor);
    messages = [...messages, ...page.messages];
    end = page.end;
  }
  return { messages, end };
}

/** Reloads the list from its start, so that it has no gap. A failure is stored, not thrown. */
export function refreshMessages(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, crashReporter }) => {
    if (!selectCanRequest(getState())) {
      return;
    }
    dispatch(refreshStarted());
    const { filter, scrollAnchor, startedRefreshId: refreshId } = getState().messageList;
    const requestRevision = selectRevision(getState());
    const isCurrent = (): boolean => refreshId > getState().messageList.settledRefreshId;

    try {
      const page = await fetchPagesThrough(api.messages, filter, scrollAnchor);
      if (isCurrent()) {
        const range = { ...page, filter, start: null, requestRevision };
        dispatch(refreshSucceeded({ ...range, refreshId, loadedAt: new Date().toISOString() }));
      }
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      const isLatest = refreshId === getState().messageList.startedRefreshId;
      if (isCurrent() && isLatest) {
        dispatch(refreshFailed());
      }
    }
  };
}

/** Appends the next page, if there is one. A failure is stored, not thrown. */
export function loadNextPage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, crashReporter }) => {
    const { filter, boundary: start, nextPageStatus } = getState().messageList;
    if (!start || nextPageStatus === "loading") {
      return;
    }
    dispatch(nextPageStarted());
    const requestRevision = selectRevision(getState());
    const page = await fetchPage(api.messages, filter, start.nextCursor).catch((error: unknown) => {
      reportUnexpectedError(crashReporter, error);
      return null;
    });

    // A refresh or a filter change replaces the boundary that this page continues.
    if (selectPageBoundary(getState()) === start) {
      dispatch(
        page ? nextPageLoaded({ ...page, filter, start, requestRevision }) : nextPageFailed(),
      );
    }
  };
}

/** Dispatches only when anchor differs, because the list calls this on every scroll event. */
export function setScrollAnchor(anchor: IndexEntry | null): AppThunk {
  return (dispatch, getState) => {
    if (anchor?.id !== selectScrollAnchor(getState())?.id) {
      dispatch(scrollAnchorChanged(anchor));
    }
  };
}

/** Sends the pending changes and reloads the list and the sites. Never rejects. */
export function syncInbox(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await Promise.all([
      dispatch(sendPendingChanges()),
      dispatch(refreshMessages()),
      dispatch(loadSites()),
    ]);
  };
}
