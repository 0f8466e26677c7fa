import { useMemo } from "react";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";

import { type Theme, useTheme } from "./themes";

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;
type StyleFactory<Styles> = (theme: Theme) => Styles;

/** Type-checks a style factory while keeping the names and literal types of its styles. */
export function defineStyles<const Styles extends NamedStyles>(
  createStyles: StyleFactory<Styles>,
): StyleFactory<Styles> {
  return createStyles;
}

export function useStyles<Styles>(createStyles: StyleFactory<Styles>): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
