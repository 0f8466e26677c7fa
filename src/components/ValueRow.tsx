import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { defineStyles, fontFamilies, useStyles } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface ValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  trailing?: ReactNode;
}

/** A label and its value in a ListCard. A value that does not fit moves below the label. */
export function ValueRow({ icon, label, value, trailing }: ValueRowProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Icon name={icon} color="textMuted" />
      <View accessible style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="bodyMedium" style={styles.value}>
          {value}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const createStyles = defineStyles(({ spacing, size }) => ({
  row: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flexShrink: 1, fontFamily: fontFamilies.semiBold, fontSize: 14 },
}));
