import type { ReactElement } from "react";

import { useServices } from "@/hooks/useServices";
import { defineStyles, useStyles } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** A menu chip opens a sheet; any other chip is a checkbox. */
  isMenu?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  isMenu = false,
}: ChipProps): ReactElement {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const color = isSelected ? "onPrimary" : "text";
  const leadingIcon = isSelected && !isMenu ? "check" : icon;

  function handlePress(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={isMenu ? "button" : "checkbox"}
      aria-label={label}
      aria-checked={isMenu ? undefined : isSelected}
      hitSlop={HIT_SLOP}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leadingIcon && <Icon name={leadingIcon} size={17} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
      {isMenu && <Icon name="chevron-down" size={17} color={color} />}
    </Touchable>
  );
}

// Extends the visible chip to a full touch target. Its parent needs this much vertical padding.
const HIT_SLOP = 3;

const createStyles = defineStyles(({ colors, spacing, radius, size }) => ({
  chip: {
    minHeight: size.touchTarget - 2 * HIT_SLOP,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
