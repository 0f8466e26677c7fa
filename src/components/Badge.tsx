import type { ReactElement } from "react";
import { View } from "react-native";

import { defineStyles, type Tone, useStyles, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  icon: IconName;
  label: string;
  tone: Tone;
}

export function Badge({ icon, label, tone }: BadgeProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const createStyles = defineStyles(({ spacing, radius }) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
}));
