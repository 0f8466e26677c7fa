import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/features/auth/state";
import type { Message, MessageSummary } from "@/services/api/schema";

import { changeConfirmed, nextPageLoaded, refreshSucceeded } from "../actions";
import {
  deleteMessage,
  EMPTY_CACHE,
  storeConfirmedChange,
  storeFetchedMessage,
  storeUpdatedMessage,
} from "./messageCache";
import { storeRange } from "./storeRange";
import { storeSummary } from "./storeSummary";

type ResponseAction<Payload> = PayloadAction<Payload & { requestRevision: number }>;

// The cache functions receive current(state): reading through a draft creates a proxy per object.
export const messageCacheSlice = createSlice({
  name: "messageCache",
  initialState: EMPTY_CACHE,
  reducers: {
    messageCreated: (state, { payload }: PayloadAction<Message>) =>
      storeUpdatedMessage(current(state), payload),
    messageUpdated: (state, { payload }: PayloadAction<Message>) =>
      storeUpdatedMessage(current(state), payload),
    messageFetched: (state, { payload }: ResponseAction<{ message: Message }>) =>
      storeFetchedMessage(current(state), payload.message, payload.requestRevision),
    messageNotFound: (state, { payload: messageId }: PayloadAction<string>) =>
      deleteMessage(current(state), messageId),
    summaryLoaded: (state, { payload }: ResponseAction<{ summary: MessageSummary }>) =>
      storeSummary(current(state), payload.summary, payload.requestRevision),
    liveUpdatesEnded(state, { payload: endedAt }: PayloadAction<string>) {
      // Live frames have kept the list current, provided that it has been loaded.
      state.lastUpdatedAt &&= endedAt;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(refreshSucceeded, (state, { payload }) => ({
        ...storeRange(current(state), payload),
        lastUpdatedAt: payload.loadedAt,
      }))
      .addCase(nextPageLoaded, (state, { payload }) => storeRange(current(state), payload))
      .addCase(changeConfirmed, (state, { payload }) =>
        storeConfirmedChange(current(state), payload.change, payload.requestRevision),
      )
      .addCase(sessionStarted, (state, { payload: { user } }) =>
        state.ownerId === user.id ? state : { ...EMPTY_CACHE, ownerId: user.id },
      )
      .addCase(sessionEnded, () => EMPTY_CACHE),
});

export const {
  liveUpdatesEnded,
  messageCreated,
  messageFetched,
  messageNotFound,
  messageUpdated,
  summaryLoaded,
} = messageCacheSlice.actions;
