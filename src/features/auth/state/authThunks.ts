import type { AccountChanges } from "@/services/api/accountApi";
import type { SignInRequest, SignUpRequest } from "@/services/api/authApi";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { AppThunk } from "@/store/types";

import {
  deletionFailed,
  deletionStarted,
  selectCurrentUser,
  selectPendingDeletion,
  sessionEnded,
  sessionExpiredDuringDeletion,
  sessionNotFound,
  sessionStarted,
  userUpdated,
} from "./authSlice";

export function signIn(request: SignInRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(sessionStarted({ user: await api.auth.signIn(request) }));
  };
}

export function signUp(request: SignUpRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(sessionStarted({ user: await api.auth.signUp(request) }));
  };
}

/** Never rejects: tokens that cannot be removed now are removed at the next launch. */
function discardTokens(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { api, crashReporter }) =>
    api.auth.signOut().catch(crashReporter.recordError);
}

/** Decides from the phone's storage, without a request, whether the user is still signed in. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, crashReporter }) => {
    const user = selectCurrentUser(getState());
    if (user === null) {
      // iOS keeps Keychain items after an uninstall, so tokens without a user are not a session.
      await dispatch(discardTokens());
      dispatch(sessionNotFound());
      return;
    }
    const hasTokens = await api.auth.hasStoredTokens().catch((error: unknown) => {
      // An unreadable secure store never signs the user out. The next request reads it again.
      crashReporter.recordError(error);
      return true;
    });
    dispatch(hasTokens ? sessionStarted({ user }) : sessionEnded({ reason: "expired" }));
  };
}

export function expireSession(): AppThunk {
  return (dispatch, getState) => {
    if (selectPendingDeletion(getState()) !== null) {
      dispatch(sessionExpiredDuringDeletion());
    } else if (selectCurrentUser(getState()) !== null) {
      dispatch(sessionEnded({ reason: "expired" }));
    }
  };
}

/** Ends the session on this phone, also while offline. `startAuth` then revokes it on the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(discardTokens());
    dispatch(sessionEnded({ reason: "signOut" }));
  };
}

/** Resolves with whether the server has now revoked every session that ended on this phone. */
export function completePendingSignOuts(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { api, crashReporter }) => {
    try {
      await api.auth.completePendingSignOuts();
      return true;
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
      return false;
    }
  };
}

export function updateAccount(changes: AccountChanges): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(userUpdated(await api.account.updateAccount(changes)));
  };
}

/** Loads changes that were made on another phone. */
export function refreshAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const userBeforeRequest = selectCurrentUser(getState());
    const user = await api.account.getAccount();
    // An update that finished in the meantime is newer than this response.
    if (selectCurrentUser(getState()) === userBeforeRequest) {
      dispatch(userUpdated(user));
    }
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    dispatch(deletionStarted());
    try {
      await api.account.deleteAccount();
    } catch (error) {
      const hasSessionExpired = selectPendingDeletion(getState())?.hasSessionExpired;
      dispatch(hasSessionExpired ? sessionEnded({ reason: "expired" }) : deletionFailed());
      throw error;
    }
    await dispatch(discardTokens());
    dispatch(sessionEnded({ reason: "accountDeleted" }));
  };
}
