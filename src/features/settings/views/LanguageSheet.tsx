import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { ListCard } from "@/components/Card";
import type { OverlayProps } from "@/components/Overlay";
import { RadioRow } from "@/components/RadioRow";
import { LANGUAGES } from "@/locales/i18n";
import type { UserLocale } from "@/services/api/schema";

const LOCALES: UserLocale[] = ["system", ...LANGUAGES];

interface LanguageSheetProps extends OverlayProps {
  selectedLocale: UserLocale;
  onSelect: (locale: UserLocale) => void;
}

export function LanguageSheet({
  selectedLocale,
  onSelect,
  ...overlayProps
}: LanguageSheetProps): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "language" });
  return (
    <BottomSheet title={t("title")} {...overlayProps}>
      <ListCard>
        {LOCALES.map((locale) => (
          <RadioRow
            key={locale}
            icon={locale === "system" ? "cellphone-cog" : "translate"}
            title={t(locale)}
            subtitle={locale === "system" ? t("systemHint") : undefined}
            isSelected={locale === selectedLocale}
            onSelect={() => onSelect(locale)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
