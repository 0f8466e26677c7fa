import type { AppearanceService, ColorScheme } from "@/services/device/AppearanceService";

import { createObservableValue } from "./createObservableValue";

export interface FakeAppearanceService extends AppearanceService {
  setSystemColorScheme(colorScheme: ColorScheme): void;
}

/** Like React Native's Appearance, reports the override while one is set. */
export function createFakeAppearanceService(): FakeAppearanceService {
  let systemScheme: ColorScheme = "light";
  let overrideScheme: ColorScheme | null = null;
  const effectiveScheme = createObservableValue<ColorScheme>(systemScheme);

  function updateEffectiveScheme(): void {
    const colorScheme = overrideScheme ?? systemScheme;
    if (colorScheme !== effectiveScheme.getValue()) {
      effectiveScheme.setValue(colorScheme);
    }
  }

  return {
    getColorScheme: effectiveScheme.getValue,
    onColorSchemeChange: effectiveScheme.subscribe,
    overrideColorScheme(colorScheme) {
      overrideScheme = colorScheme;
      updateEffectiveScheme();
    },
    setSystemColorScheme(colorScheme) {
      systemScheme = colorScheme;
      updateEffectiveScheme();
    },
  };
}
