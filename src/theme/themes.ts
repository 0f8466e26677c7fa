import { createContext, useContext } from "react";

import { type Colors, darkColors, lightColors } from "./colors";
import { typography } from "./typography";

const metrics = {
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radius: { thumbnail: 12, control: 16, card: 20, sheet: 28, full: 999 },
  size: { touchTarget: 44, control: 52 },
  durationMs: { short: 150, medium: 250 },
} as const;

export type Theme = typeof metrics & { colors: Colors; shadows: { card: string; raised: string } };

export const themes: Record<"light" | "dark", Theme> = {
  light: {
    ...metrics,
    colors: lightColors,
    shadows: {
      card: "0 4px 12px rgba(36, 23, 101, 0.06)",
      raised: "0 8px 20px rgba(36, 23, 101, 0.28)",
    },
  },
  dark: {
    ...metrics,
    colors: darkColors,
    shadows: { card: "0 4px 12px rgba(0, 0, 0, 0.2)", raised: "0 8px 20px rgba(0, 0, 0, 0.5)" },
  },
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
