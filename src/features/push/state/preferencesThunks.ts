import { addListener, nanoid } from "@reduxjs/toolkit";

import { createSessionEndedError } from "@/services/api/ApiError";
import type { Preferences, TypePreference } from "@/services/api/schema";
import type { AppThunk } from "@/store/types";

import {
  changeQueued,
  changeSettled,
  type PreferenceChange,
  preferencesLoadFailed,
  preferencesReceived,
  preferencesRequested,
  selectChangeIndex,
  selectSavedPreferences,
} from "./preferencesSlice";

export function loadPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const savedBeforeRequest = selectSavedPreferences(getState());
    dispatch(preferencesRequested());
    try {
      const preferences = await api.preferences.getPreferences();
      // A change that was saved in the meantime is newer than this response.
      if (selectSavedPreferences(getState()) === savedBeforeRequest) {
        dispatch(preferencesReceived(preferences));
      }
    } catch (error) {
      dispatch(preferencesLoadFailed());
      throw error;
    }
  };
}

export function setPushEnabled(enabled: boolean): AppThunk<Promise<void>> {
  return saveChange({ id: nanoid(), target: "masterSwitch", enabled });
}

export function setEventTypeEnabled({ type, enabled }: TypePreference): AppThunk<Promise<void>> {
  return saveChange({ id: nanoid(), target: type, enabled });
}

/** Shows `change` at once and sends it after the earlier ones, so that the last tap wins. */
function saveChange(change: PreferenceChange): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    dispatch(changeQueued(change));
    try {
      await dispatch(waitForEarlierChanges(change.id));
      const saved = selectSavedPreferences(getState()) ?? (await api.preferences.getPreferences());
      dispatch(
        preferencesReceived(await api.preferences.updatePreferences(buildRequest(saved, change))),
      );
    } finally {
      dispatch(changeSettled(change.id));
    }
  };
}

/** Omits the other types, which the user may have changed on another phone. */
function buildRequest(saved: Preferences, { target, enabled }: PreferenceChange): Preferences {
  return target === "masterSwitch"
    ? { pushEnabled: enabled, types: [] }
    : { pushEnabled: saved.pushEnabled, types: [{ type: target, enabled }] };
}

/** Resolves when the change is first in the queue; rejects when a sign-out empties the queue. */
function waitForEarlierChanges(changeId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getIndex = (): number => selectChangeIndex(getState(), changeId);
    if (getIndex() > 0) {
      await new Promise<void>((resolve) => {
        dispatch(
          addListener({
            predicate: () => getIndex() <= 0,
            effect(_action, listener) {
              listener.unsubscribe();
              resolve();
            },
          }),
        );
      });
    }
    if (getIndex() === -1) {
      throw createSessionEndedError();
    }
  };
}
