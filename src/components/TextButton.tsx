import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { type ColorName, defineStyles, useStyles } from "@/theme";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces label for screen readers, when label alone is ambiguous. */
  accessibilityLabel?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = "primary",
  style,
}: TextButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Text variant="rowTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = defineStyles(({ size }) => ({
  button: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { fontSize: 14 },
}));
