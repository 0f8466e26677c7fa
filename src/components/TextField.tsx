import { type ComponentProps, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { defineStyles, fontFamilies, useStyles, useTheme } from "@/theme";

import { FieldErrorText } from "./FieldErrorText";
import { Icon, type IconName } from "./Icon";
import { MAX_FONT_SCALE, Text } from "./Text";
import { Touchable } from "./Touchable";

export interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  "style" | "onFocus" | "secureTextEntry"
> {
  label: string;
  icon: IconName;
  hint?: string;
  /** Replaces hint and marks the field as invalid. */
  error?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  icon,
  hint,
  error,
  isPassword = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = error !== undefined;

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <Icon name={icon} color="textMuted" />
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
          {...inputProps}
        />
        {isPassword && (
          <Touchable
            aria-label={t(isRevealed ? "hidePassword" : "showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <Icon name={isRevealed ? "eye-off-outline" : "eye-outline"} color="textMuted" />
          </Touchable>
        )}
      </View>
      {isInvalid && <FieldErrorText>{error}</FieldErrorText>}
      {!isInvalid && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing, radius, size }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.critical },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    maxHeight: 3 * size.control,
    paddingHorizontal: 10,
    paddingVertical: 14,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
  },
  revealButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
