import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { defineStyles, useStyles, useTheme } from "@/theme";

interface HeaderGradientProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeaderGradient({ children, style }: HeaderGradientProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.gradient, style]}
    >
      {children}
    </LinearGradient>
  );
}

const createStyles = defineStyles(({ radius }) => ({
  gradient: { borderBottomLeftRadius: radius.sheet, borderBottomRightRadius: radius.sheet },
}));
