import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import { RecoveryScreen } from "@/components/RecoveryScreen";
import { ToastHost } from "@/components/ToastHost";
import { selectAuthStatus } from "@/features/auth/state";
import { selectColorScheme } from "@/features/settings/state";
import { ServicesContext, useServices } from "@/hooks/useServices";
import { RootNavigator } from "@/navigation/RootNavigator";
import type { Services } from "@/services/Services";
import type { AppStore } from "@/store/createAppStore";
import { useAppSelector } from "@/store/hooks";
import { ThemeContext, themes } from "@/theme";
import { fontSources } from "@/theme/fonts";

export interface AppProps {
  services: Services;
  store: AppStore;
}

export function App({ services, store }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemedApp />
      </Provider>
    </ServicesContext>
  );
}

/** Renders nothing, beneath the splash screen, until the fonts and the stored session are loaded. */
function ThemedApp(): ReactElement | null {
  const { appLifecycle, crashReporter } = useServices();
  const colorScheme = useAppSelector(selectColorScheme);
  const authStatus = useAppSelector(selectAuthStatus);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = authStatus !== "restoring" && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      appLifecycle.hideSplashScreen();
    }
  }, [appLifecycle, isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <ThemeContext value={themes[colorScheme]}>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={(error) => crashReporter.recordError(error)}
        >
          <RootNavigator isSignedIn={authStatus === "signedIn"} />
        </ErrorBoundary>
        <ToastHost />
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
