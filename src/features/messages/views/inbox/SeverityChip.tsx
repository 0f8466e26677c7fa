import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SEVERITY_ICONS } from "@/components/eventPresentation";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import {
  HEADER_MAX_FONT_SCALE,
  SEVERITY_CHIP_HIT_SLOP,
} from "@/features/messages/styles/inbox/inboxHeader.styles";
import { createStyles } from "@/features/messages/styles/inbox/severityChip.styles";
import type { Severity } from "@/services/api/schema";
import { type ColorName, ThemeContext, themes, useStyles } from "@/theme";

const MAX_DISPLAYED_COUNT = 99;

const HEADER_ICON_COLORS: Record<Severity, ColorName> = {
  critical: "headerCritical",
  warning: "headerWarning",
  info: "headerInfo",
};

interface SeverityChipProps {
  severity: Severity;
  unreadCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SeverityChip({
  severity,
  unreadCount,
  isSelected,
  onPress,
}: SeverityChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["inbox", "events"]);
  const label = t(`events:severity.${severity}`);
  const countText = unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount;

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${label}, ${t("status.unread", { unreadCount })}`}
      hitSlop={SEVERITY_CHIP_HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {/* A selected chip is white in both themes. */}
      <ThemeContext value={themes.light}>
        <Icon
          name={SEVERITY_ICONS[severity]}
          size={17}
          color={isSelected ? severity : HEADER_ICON_COLORS[severity]}
        />
      </ThemeContext>
      <Text
        variant="captionStrong"
        color={isSelected ? "onHeaderControlSelected" : "onHeader"}
        maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
      >
        {unreadCount > 0 ? `${label} ${countText}` : label}
      </Text>
    </Touchable>
  );
}
