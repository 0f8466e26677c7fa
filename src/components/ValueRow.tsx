import type { ReactElement } from "react";
import { View } from "react-native";

import { defineStyles, fontFamilies, useStyles } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ValueRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** Makes the whole row one button. */
  action?: { icon: IconName; accessibilityLabel: string; onPress: () => void };
}

/** A label and its value in a ListCard. A value that does not fit moves below the label. */
export function ValueRow({ icon, label, value, action }: ValueRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const content = (
    <>
      <Icon name={icon} color="textMuted" />
      <View accessible={!action} style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="bodyMedium" style={styles.value}>
          {value}
        </Text>
      </View>
    </>
  );

  if (!action) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable aria-label={action.accessibilityLabel} onPress={action.onPress} style={styles.row}>
      {content}
      <IconCircle icon={action.icon} size={28} />
    </Touchable>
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
