import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { User } from "@/services/api/schema";

type AuthStatus = "restoring" | "signedOut" | "signedIn";
export type SessionEndReason = "signOut" | "expired" | "accountDeleted";

export interface AuthState {
  status: AuthStatus;
  user: User | null;
  /** Why the last session ended, for the explanation on Sign in. */
  sessionEndReason: SessionEndReason | null;
  /** Set while DELETE /account is in flight. Its response decides what an expiry meant. */
  pendingDeletion: { hasSessionExpired: boolean } | null;
}

const initialState: AuthState = {
  status: "restoring",
  user: null,
  sessionEndReason: null,
  pendingDeletion: null,
};

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<{ user: User }>): AuthState {
      return { ...initialState, status: "signedIn", user: action.payload.user };
    },
    sessionEnded(_state, action: PayloadAction<{ reason: SessionEndReason }>): AuthState {
      return { ...initialState, status: "signedOut", sessionEndReason: action.payload.reason };
    },
    sessionNotFound(state) {
      state.status = "signedOut";
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    deletionStarted(state) {
      state.pendingDeletion = { hasSessionExpired: false };
    },
    sessionExpiredDuringDeletion(state) {
      state.pendingDeletion = { hasSessionExpired: true };
    },
    deletionFailed(state) {
      state.pendingDeletion = null;
    },
  },
  selectors: {
    selectAuthStatus: (state) => state.status,
    selectCurrentUser: (state) => state.user,
    selectSessionEndReason: (state) => state.sessionEndReason,
    selectPendingDeletion: (state) => state.pendingDeletion,
  },
});

export const {
  sessionStarted,
  sessionEnded,
  sessionNotFound,
  userUpdated,
  deletionStarted,
  sessionExpiredDuringDeletion,
  deletionFailed,
} = authSlice.actions;
export const {
  selectAuthStatus,
  selectCurrentUser,
  selectSessionEndReason,
  selectPendingDeletion,
} = authSlice.selectors;
