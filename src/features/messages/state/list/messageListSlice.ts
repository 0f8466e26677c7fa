import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";
import { appActivityChanged, networkTypeChanged } from "@/features/connectivity/state";
import type { MessageFilter } from "@/services/api/messagesApi";

import { nextPageLoaded, type PageBoundary, refreshSucceeded } from "../actions";
import type { IndexEntry } from "../cache/messageIndex";
import { EMPTY_FILTER } from "../messageFilter";

export type NextPageStatus = "idle" | "loading" | "failed";

interface MessageListState {
  filter: MessageFilter;
  /** "cache" lists every cached match; "server" lists the matches through boundary. */
  source: "cache" | "server";
  /** Null when there is no next page. */
  boundary: PageBoundary | null;
  nextPageStatus: NextPageStatus;
  startedRefreshId: number;
  /** The response of a refresh with this id or a lower one is discarded. */
  settledRefreshId: number;
  hasRefreshFailed: boolean;
  /** The last row on screen while the list is scrolled. */
  scrollAnchor: IndexEntry | null;
}

const initialState: MessageListState = {
  filter: EMPTY_FILTER,
  source: "cache",
  boundary: null,
  nextPageStatus: "idle",
  startedRefreshId: 0,
  settledRefreshId: 0,
  hasRefreshFailed: false,
  scrollAnchor: null,
};

function switchToCache(state: MessageListState): void {
  state.source = "cache";
  state.boundary = null;
  state.nextPageStatus = "idle";
}

export const messageListSlice = createSlice({
  name: "messageList",
  initialState,
  reducers: {
    filterChanged(state, action: PayloadAction<Partial<MessageFilter>>) {
      switchToCache(state);
      state.filter = { ...state.filter, ...action.payload };
      state.settledRefreshId = state.startedRefreshId;
      state.scrollAnchor = null;
    },
    scrollAnchorChanged(state, action: PayloadAction<IndexEntry | null>) {
      state.scrollAnchor = action.payload;
    },
    refreshStarted(state) {
      state.startedRefreshId += 1;
    },
    refreshFailed(state) {
      switchToCache(state);
      state.settledRefreshId = state.startedRefreshId;
      state.hasRefreshFailed = true;
    },
    nextPageStarted(state) {
      state.nextPageStatus = "loading";
    },
    nextPageFailed(state) {
      state.nextPageStatus = "failed";
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(refreshSucceeded, (state, { payload }) => {
        state.source = "server";
        state.boundary = payload.end;
        state.nextPageStatus = "idle";
        state.settledRefreshId = payload.refreshId;
        state.hasRefreshFailed = false;
      })
      .addCase(nextPageLoaded, (state, { payload }) => {
        state.boundary = payload.end;
        state.nextPageStatus = "idle";
      })
      .addCase(networkTypeChanged, (state, { payload: networkType }) => {
        // A failure on the previous network says nothing about this one.
        state.hasRefreshFailed = false;
        if (networkType === "none") {
          switchToCache(state);
        }
      })
      .addCase(appActivityChanged, (state) => {
        // The system aborts the requests of a suspended app.
        state.hasRefreshFailed = false;
      })
      .addCase(sessionEnded, ({ startedRefreshId }) => ({
        ...initialState,
        startedRefreshId,
        settledRefreshId: startedRefreshId,
      })),
  selectors: {
    selectFilter: (state) => state.filter,
    selectListSource: (state) => state.source,
    selectPageBoundary: (state) => state.boundary,
    selectNextPageStatus: (state) => state.nextPageStatus,
    selectScrollAnchor: (state) => state.scrollAnchor,
    selectIsRefreshing: (state) => state.startedRefreshId > state.settledRefreshId,
    selectHasRefreshFailed: (state) => state.hasRefreshFailed,
  },
});

export const {
  filterChanged,
  nextPageFailed,
  nextPageStarted,
  refreshFailed,
  refreshStarted,
  scrollAnchorChanged,
} = messageListSlice.actions;
export const {
  selectFilter,
  selectHasRefreshFailed,
  selectIsRefreshing,
  selectListSource,
  selectNextPageStatus,
  selectPageBoundary,
  selectScrollAnchor,
} = messageListSlice.selectors;
