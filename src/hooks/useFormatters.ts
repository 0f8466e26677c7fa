import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { createFormatters, type Formatters } from "@/locales/formatters";
import type { Language } from "@/locales/i18n";

export function useFormatters(): Formatters {
  const language = useTranslation().i18n.language as Language;
  return useMemo(() => createFormatters(language), [language]);
}
