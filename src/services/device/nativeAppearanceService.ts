import { Appearance } from "react-native";

import type { AppearanceService, ColorScheme } from "./AppearanceService";

function getColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

export function createNativeAppearanceService(): AppearanceService {
  return {
    getColorScheme,
    overrideColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? "auto"),
    onColorSchemeChange(listener) {
      const subscription = Appearance.addChangeListener(() => listener(getColorScheme()));
      return () => subscription.remove();
    },
  };
}
