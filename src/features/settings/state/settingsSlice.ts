import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted, userUpdated } from "@/features/auth/state";
import type { User, UserLocale, UserTheme } from "@/services/api/schema";

/** The settings that are stored with the account. */
export interface DisplaySettings {
  locale: UserLocale;
  theme: UserTheme;
}

export interface SettingsState extends DisplaySettings {
  /** Already applied on this phone, and not yet confirmed by the server. */
  unsyncedChanges: Partial<DisplaySettings>;
  isWifiOnly: boolean;
}

const initialState: SettingsState = {
  locale: "system",
  theme: "system",
  unsyncedChanges: {},
  isWifiOnly: false,
};

function applyAccountSettings(state: SettingsState, user: User): void {
  state.locale = state.unsyncedChanges.locale ?? user.locale;
  state.theme = state.unsyncedChanges.theme ?? user.theme;
}

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    displaySettingsChanged(state, action: PayloadAction<Partial<DisplaySettings>>) {
      Object.assign(state, action.payload);
      Object.assign(state.unsyncedChanges, action.payload);
    },
    unsyncedChangesCleared(state) {
      state.unsyncedChanges = {};
    },
    wifiOnlyChanged(state, action: PayloadAction<boolean>) {
      state.isWifiOnly = action.payload;
    },
  },
  extraReducers(builder) {
    builder
      .addCase(sessionStarted, (state, action) => applyAccountSettings(state, action.payload.user))
      .addCase(userUpdated, (state, action) => applyAccountSettings(state, action.payload))
      .addCase(sessionEnded, (state) => {
        // locale and theme stay, so that Sign in is in the language that the user chose.
        state.unsyncedChanges = {};
      });
  },
  selectors: {
    selectLocaleSetting: (state) => state.locale,
    selectThemeSetting: (state) => state.theme,
    selectUnsyncedChanges: (state) => state.unsyncedChanges,
    selectIsWifiOnly: (state) => state.isWifiOnly,
  },
});

export const { displaySettingsChanged, unsyncedChangesCleared, wifiOnlyChanged } =
  settingsSlice.actions;
export const { selectLocaleSetting, selectThemeSetting, selectUnsyncedChanges, selectIsWifiOnly } =
  settingsSlice.selectors;
