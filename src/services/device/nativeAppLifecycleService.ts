import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";

import type { AppLifecycleService } from "./AppLifecycleService";

// iOS reports "inactive" while a system prompt or Control Center covers the running app.
function isActive(): boolean {
  return AppState.currentState !== "background";
}

export function createNativeAppLifecycleService(): AppLifecycleService {
  return {
    isActive,
    onActivityChange(listener) {
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "active" || appState === "background") {
          listener(appState === "active");
        }
      });
      return () => subscription.remove();
    },
    hideSplashScreen: SplashScreen.hide,
  };
}
