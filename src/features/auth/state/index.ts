import type { PersistedSlice } from "@/store/types";

import { authSlice, type AuthState } from "./authSlice";

export {
  selectAuthStatus,
  selectCurrentUser,
  selectSessionEndReason,
  sessionEnded,
  type SessionEndReason,
  sessionStarted,
  userUpdated,
} from "./authSlice";
export {
  completePendingSignOuts,
  deleteAccount,
  expireSession,
  refreshAccount,
  restoreSession,
  signIn,
  signOut,
  signUp,
  updateAccount,
} from "./authThunks";
export {
  MIN_PASSWORD_LENGTH,
  validateCurrentPassword,
  validateEmail,
  validateName,
  validateNewPassword,
} from "./fieldRules";
export { startAuth } from "./startAuth";

const persistedAuth: PersistedSlice<AuthState, Pick<AuthState, "user" | "sessionEndReason">> = {
  version: 1,
  toStored: ({ user, sessionEndReason }) => ({
    user,
    // A session can expire during a background task; Sign in explains that at the next launch.
    sessionEndReason: sessionEndReason === "expired" ? sessionEndReason : null,
  }),
  fromStored: (stored) => ({ ...authSlice.getInitialState(), ...stored }),
};

export const authReducers = { auth: authSlice.reducer };
export const authPersistence = { auth: persistedAuth };
