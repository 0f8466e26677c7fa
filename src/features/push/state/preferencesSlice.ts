import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded } from "@/features/auth/state";
import type { EventType, Preferences } from "@/services/api/schema";

type PreferencesStatus = "loading" | "loaded" | "failed";

export interface PreferenceChange {
  id: string;
  target: "masterSwitch" | EventType;
  enabled: boolean;
}

export interface PreferencesState {
  /** What the server last returned. */
  saved: Preferences | null;
  /** Shown already and saved in this order. Removing a failed change reverts it. */
  pendingChanges: PreferenceChange[];
  hasLoadFailed: boolean;
}

const initialState: PreferencesState = { saved: null, pendingChanges: [], hasLoadFailed: false };

function applyChange(preferences: Preferences, { target, enabled }: PreferenceChange): Preferences {
  if (target === "masterSwitch") {
    return { ...preferences, pushEnabled: enabled };
  }
  const types = preferences.types.map((entry) =>
    entry.type === target ? { ...entry, enabled } : entry,
  );
  return { ...preferences, types };
}

export const preferencesSlice = createSlice({
  name: "pushPreferences",
  initialState,
  reducers: {
    preferencesRequested(state) {
      state.hasLoadFailed = false;
    },
    preferencesReceived(state, action: PayloadAction<Preferences>) {
      state.saved = action.payload;
    },
    preferencesLoadFailed(state) {
      state.hasLoadFailed = true;
    },
    changeQueued(state, action: PayloadAction<PreferenceChange>) {
      state.pendingChanges.push(action.payload);
    },
    changeSettled(state, action: PayloadAction<string>) {
      state.pendingChanges = state.pendingChanges.filter(({ id }) => id !== action.payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectSavedPreferences: (state) => state.saved,
    /** The preferences with the pending changes applied; null until the first load. */
    selectPreferences: createSelector(
      [(state: PreferencesState) => state.saved, (state: PreferencesState) => state.pendingChanges],
      (saved, pendingChanges) => saved && pendingChanges.reduce(applyChange, saved),
    ),
    /** Cached preferences count as loaded, also when their refresh fails. */
    selectPreferencesStatus(state): PreferencesStatus {
      if (state.saved) {
        return "loaded";
      }
      return state.hasLoadFailed ? "failed" : "loading";
    },
    selectChangeIndex: (state, changeId: string) =>
      state.pendingChanges.findIndex(({ id }) => id === changeId),
  },
});

export const {
  preferencesRequested,
  preferencesReceived,
  preferencesLoadFailed,
  changeQueued,
  changeSettled,
} = preferencesSlice.actions;
export const {
  selectSavedPreferences,
  selectPreferences,
  selectPreferencesStatus,
  selectChangeIndex,
} = preferencesSlice.selectors;
