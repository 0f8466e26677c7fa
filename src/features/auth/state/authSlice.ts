import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { User } from "@/services/api/schema";

export type AuthStatus = "restoring" | "signedOut" | "signedIn";
export type SessionEndReason = "signOut" | "expired" | "accountDeleted";

export interface AuthState {
  status: AuthStatus;
  user: User | null;
  /** Why the last session ended, for the explanation on Sign in. */
  sessionEndReason: SessionEndReason | null;
}

const initialState: AuthState = { status: "restoring", user: null, sessionEndReason: null };

export const authSlice = createSlice({
  name: "auth",
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<{ user: User }>): AuthState {
      return { status: "signedIn", user: action.payload.user, sessionEndReason: null };
    },
    sessionEnded(_state, action: PayloadAction<{ reason: SessionEndReason }>): AuthState {
      return { status: "signedOut", user: null, sessionEndReason: action.payload.reason };
    },
    sessionNotFound(state) {
      state.status = "signedOut";
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
  },
  selectors: {
    selectAuthStatus: (state) => state.status,
    selectCurrentUser: (state) => state.user,
    selectSessionEndReason: (state) => state.sessionEndReason,
  },
});

export const { sessionStarted, sessionEnded, sessionNotFound, userUpdated } = authSlice.actions;
export const { selectAuthStatus, selectCurrentUser, selectSessionEndReason } = authSlice.selectors;
