import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";
import type { PushPayload } from "@/services/api/schema";
import type { PushPermission } from "@/services/device/PushService";

interface PushState {
  permission: PushPermission;
  registrationStatus: "pending" | "registered" | "failed";
  /** Kept until the user is signed in and navigation has opened the message. */
  tappedMessageId: string | null;
}

const initialState: PushState = {
  permission: "undetermined",
  registrationStatus: "pending",
  tappedMessageId: null,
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
      state.tappedMessageId = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state, action) => {
      state.registrationStatus = "pending";
      // A tap can be what reveals the expiry; its message then opens after sign-in.
      if (action.payload.reason !== "expired") {
        state.tappedMessageId = null;
      }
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
} = pushSlice.actions;
export const { selectPushPermission, selectRegistrationStatus, selectTappedMessageId } =
  pushSlice.selectors;
