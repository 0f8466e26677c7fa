// i18next selects plural forms with Intl.PluralRules, which Hermes lacks.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { de } from "./de";
import { en } from "./en";
import { hu } from "./hu";

export const LANGUAGES = ["en", "hu", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, hu, de },
  lng: "en",
  fallbackLng: "en",
  supportedLngs: LANGUAGES,
  defaultNS: "common",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

export function getCurrentLanguage(): Language {
  return i18n.language as Language;
}
