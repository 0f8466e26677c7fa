import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/features/auth/state";

import { changeConfirmed } from "../actions";
import type { PendingChange } from "./pendingChange";

export interface PendingChangesState {
  ownerId: string | null;
  /** First in, first out. A change stays here until the server accepts or rejects it. */
  queue: PendingChange[];
  isSending: boolean;
}

const initialState: PendingChangesState = { ownerId: null, queue: [], isSending: false };

export const pendingChangesSlice = createSlice({
  name: "pendingChanges",
  initialState,
  reducers: {
    changeQueued(state, action: PayloadAction<PendingChange>) {
      state.queue.push(action.payload);
    },
    changeRejected(state) {
      state.queue.shift();
    },
    sendingStarted(state) {
      state.isSending = true;
    },
    sendingFinished(state) {
      state.isSending = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(changeConfirmed, (state) => {
        state.queue.shift();
      })
      .addCase(sessionStarted, (state, { payload: { user } }) => {
        if (state.ownerId !== user.id) {
          state.ownerId = user.id;
          state.queue = [];
        }
      })
      .addCase(sessionEnded, (state, { payload: { reason } }) => {
        if (reason !== "expired") {
          state.ownerId = null;
          state.queue = [];
        }
      }),
  selectors: {
    selectPendingChanges: (state) => state.queue,
    selectIsSending: (state) => state.isSending,
  },
});

export const { changeQueued, changeRejected, sendingFinished, sendingStarted } =
  pendingChangesSlice.actions;
export const { selectIsSending, selectPendingChanges } = pendingChangesSlice.selectors;
