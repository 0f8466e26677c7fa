import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, type PressableProps, View } from "react-native";

import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import { defineStyles, type Tone, useStyles, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface ListRowProps extends Pick<PressableProps, "role" | "aria-checked" | "testID"> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The icon's color. A critical row also has a red title. */
  tone?: Tone;
  value?: string;
  hasChevron?: boolean;
  trailing?: ReactNode;
  isDisabled?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  hasChevron = false,
  trailing,
  isDisabled = false,
  isBusy = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();

  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={tone} />}
      <View style={isCompact ? styles.stackedTexts : styles.texts}>
        <View style={styles.titles}>
          <Text variant="bodyMedium" color={tone === "critical" ? "critical" : "text"}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text variant="caption" color="textMuted">
            {value}
          </Text>
        )}
      </View>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : trailing}
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [title, subtitle, value].filter(Boolean).join(", ");
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const createStyles = defineStyles(({ spacing, size }) => ({
  row: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: 0.45 },
  texts: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stackedTexts: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1 },
}));
