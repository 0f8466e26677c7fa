import type { PersistedSlice } from "@/store/types";

import { settingsSlice, type SettingsState } from "./settingsSlice";
import { systemSettingsSlice } from "./systemSettingsSlice";

export { selectColorScheme, selectLanguage } from "./settingsSelectors";
export {
  type DisplaySettings,
  displaySettingsChanged,
  selectIsWifiOnly,
  selectLocaleSetting,
  selectThemeSetting,
  wifiOnlyChanged,
} from "./settingsSlice";
export { startSettings } from "./startSettings";

const persistedSettings: PersistedSlice<SettingsState, SettingsState> = {
  version: 1,
  toStored: (state) => state,
  fromStored: (stored) => stored,
};

export const settingsReducers = {
  settings: settingsSlice.reducer,
  systemSettings: systemSettingsSlice.reducer,
};
export const settingsPersistence = { settings: persistedSettings };
