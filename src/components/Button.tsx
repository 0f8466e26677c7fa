import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, type ViewStyle } from "react-native";

import { type ColorName, defineStyles, useStyles, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANT_COLORS = {
  primary: { background: "primary", content: "onPrimary" },
  secondary: { background: "primarySoft", content: "primary" },
  destructive: { background: "criticalSoft", content: "critical" },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
      testID={testID}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} color={content} />}
      <Text variant="button" color={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = defineStyles(({ spacing, radius, size }) => ({
  button: {
    minHeight: size.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
}));
