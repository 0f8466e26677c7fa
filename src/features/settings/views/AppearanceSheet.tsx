import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { ListCard } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import type { OverlayProps } from "@/components/Overlay";
import { RadioRow } from "@/components/RadioRow";
import type { UserTheme } from "@/services/api/schema";

const THEME_OPTIONS: { theme: UserTheme; icon: IconName }[] = [
  { theme: "system", icon: "cellphone-cog" },
  { theme: "light", icon: "white-balance-sunny" },
  { theme: "dark", icon: "weather-night" },
];

interface AppearanceSheetProps extends OverlayProps {
  selectedTheme: UserTheme;
  onSelect: (theme: UserTheme) => void;
}

export function AppearanceSheet({
  selectedTheme,
  onSelect,
  ...overlayProps
}: AppearanceSheetProps): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "appearance" });
  return (
    <BottomSheet title={t("title")} {...overlayProps}>
      <ListCard>
        {THEME_OPTIONS.map(({ theme, icon }) => (
          <RadioRow
            key={theme}
            icon={icon}
            title={t(theme)}
            subtitle={theme === "system" ? t("systemHint") : undefined}
            isSelected={theme === selectedTheme}
            onSelect={() => onSelect(theme)}
          />
        ))}
      </ListCard>
    </BottomSheet>
  );
}
