import { getLocales } from "expo-localization";

import type { LocalizationService } from "./LocalizationService";

export function createExpoLocalizationService(): LocalizationService {
  return { getSystemLanguages: () => getLocales().flatMap((locale) => locale.languageCode ?? []) };
}
