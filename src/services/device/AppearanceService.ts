import type { Unsubscribe } from "@/services/Unsubscribe";

export type ColorScheme = "light" | "dark";

export interface AppearanceService {
  /** The system's scheme, or the override while one is set. */
  getColorScheme(): ColorScheme;
  /** Applies colorScheme to native UI such as the keyboard; null follows the system again. */
  overrideColorScheme(colorScheme: ColorScheme | null): void;
  onColorSchemeChange(listener: (colorScheme: ColorScheme) => void): Unsubscribe;
}
