import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type Language, LANGUAGES } from "@/locales/i18n";
import type { ColorScheme } from "@/services/device/AppearanceService";

/** What the "system" choice resolves to. It is read from the phone at each launch. */
interface SystemSettingsState {
  language: Language;
  colorScheme: ColorScheme;
}

const DEFAULT_LANGUAGE = "en";

const initialState: SystemSettingsState = { language: DEFAULT_LANGUAGE, colorScheme: "light" };

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export const systemSettingsSlice = createSlice({
  name: "systemSettings",
  initialState,
  reducers: {
    systemLanguagesChanged(state, action: PayloadAction<string[]>) {
      state.language = action.payload.find(isLanguage) ?? DEFAULT_LANGUAGE;
    },
    systemColorSchemeChanged(state, action: PayloadAction<ColorScheme>) {
      state.colorScheme = action.payload;
    },
  },
});

export const { systemLanguagesChanged, systemColorSchemeChanged } = systemSettingsSlice.actions;
