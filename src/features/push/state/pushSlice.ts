import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";
import type { PushPayload } from "@/services/api/schema";
import type { PushPermission } from "@/services/device/PushService";

interface PushState {
  permission: PushPermission;
  registrationStatus: "pending" | "registered" | "failed";
  /** Kept until the user is signed in and navigation has opened the message. */
  tappedMessageId: string | null;
  /** The tapped message while it is on the screen. */
  openedMessageId: string | null;
}

const initialState: PushState = {
  permission: "undetermined",
  registrationStatus: "pending",
  tappedMessageId: null,
  openedMessageId: null,
};

export const pushSlice = createSlice({
  name: "push",
  initialState,
  reducers: {
    permissionChanged(state, action: PayloadAction<PushPermission>) {
      state.permission = action.payload;
    },
    deviceRegistered(state) {
      state.registrationStatus = "registered";
    },
    registrationFailed(state) {
      state.registrationStatus = "failed";
    },
    pushTapped(state, action: PayloadAction<PushPayload>) {
      state.tappedMessageId = action.payload.messageId;
    },
    tappedMessageOpened(state) {
      state.openedMessageId = state.tappedMessageId;
      state.tappedMessageId = null;
    },
    messageClosed(state, action: PayloadAction<string>) {
      if (state.openedMessageId === action.payload) {
        state.openedMessageId = null;
      }
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state, action) => {
      state.registrationStatus = "pending";
      // Loading a tapped message can be what reveals the expiry; it opens again after sign-in.
      const isExpired = action.payload.reason === "expired";
      state.tappedMessageId = isExpired ? (state.tappedMessageId ?? state.openedMessageId) : null;
    });
  },
  selectors: {
    selectPushPermission: (state) => state.permission,
    selectRegistrationStatus: (state) => state.registrationStatus,
    selectTappedMessageId: (state) => state.tappedMessageId,
  },
});

/** A notification arrived while the user is signed in and the app is in the foreground. */
export const pushReceived = createAction<PushPayload>("push/pushReceived");

export const {
  permissionChanged,
  deviceRegistered,
  registrationFailed,
  pushTapped,
  tappedMessageOpened,
  messageClosed,
} = pushSlice.actions;
export const { selectPushPermission, selectRegistrationStatus, selectTappedMessageId } =
  pushSlice.selectors;
