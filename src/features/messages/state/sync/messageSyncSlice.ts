import { createSlice } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";

import { liveUpdatesEnded, summaryLoaded } from "../cache/messageCacheSlice";

interface MessageSyncState {
  /** Whether the WebSocket is open and authenticated. */
  isLive: boolean;
  hasSummaryFailed: boolean;
}

const initialState: MessageSyncState = { isLive: false, hasSummaryFailed: false };

export const messageSyncSlice = createSlice({
  name: "messageSync",
  initialState,
  reducers: {
    liveUpdatesStarted(state) {
      state.isLive = true;
    },
    summaryFailed(state) {
      state.hasSummaryFailed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(liveUpdatesEnded, (state) => {
        state.isLive = false;
      })
      .addCase(summaryLoaded, (state) => {
        state.hasSummaryFailed = false;
      })
      .addCase(sessionEnded, () => initialState),
  selectors: {
    selectIsLive: (state) => state.isLive,
    selectHasSummaryFailed: (state) => state.hasSummaryFailed,
  },
});

export const { liveUpdatesStarted, summaryFailed } = messageSyncSlice.actions;
export const { selectHasSummaryFailed, selectIsLive } = messageSyncSlice.selectors;
