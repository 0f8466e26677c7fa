export type { ColorName, Tone } from "./colors";
export { defineStyles, useStyles } from "./styles";
export { type Theme, ThemeContext, themes, useTheme } from "./themes";
export { fontFamilies, type TextVariant } from "./typography";
