import type { Language } from "@/locales/i18n";
import type { ColorScheme } from "@/services/device/AppearanceService";
import type { RootState } from "@/store/types";

export function selectLanguage({ settings, systemSettings }: RootState): Language {
  return settings.locale === "system" ? systemSettings.language : settings.locale;
}

export function selectColorScheme({ settings, systemSettings }: RootState): ColorScheme {
  return settings.theme === "system" ? systemSettings.colorScheme : settings.theme;
}
