import { appActivityChanged } from "@/features/connectivity/state";
import { i18n } from "@/locales/i18n";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { FeatureContext } from "@/store/types";

import { startAccountSync } from "./accountSync";
import { selectLanguage } from "./settingsSelectors";
import { selectThemeSetting } from "./settingsSlice";
import { systemColorSchemeChanged, systemLanguagesChanged } from "./systemSettingsSlice";

function startLanguage({ dispatch, getState, startListening, services }: FeatureContext): void {
  function readSystemLanguages(): void {
    dispatch(systemLanguagesChanged(services.localization.getSystemLanguages()));
  }

  function applyLanguage(): void {
    i18n.changeLanguage(selectLanguage(getState())).catch(services.crashReporter.recordError);
  }

  readSystemLanguages();
  applyLanguage();
  startListening({ actionCreator: appActivityChanged, effect: readSystemLanguages });
  startListening({
    predicate: (_action, state, previousState) =>
      selectLanguage(state) !== selectLanguage(previousState),
    effect: applyLanguage,
  });
}

function startAppearance({
  dispatch,
  getState,
  startListening,
  services: { appearance },
}: FeatureContext): Unsubscribe {
  function applyTheme(): void {
    const theme = selectThemeSetting(getState());
    appearance.overrideColorScheme(theme === "system" ? null : theme);
    // The system's scheme cannot be read while an override is set, so read it after each change.
    dispatch(systemColorSchemeChanged(appearance.getColorScheme()));
  }

  applyTheme();
  startListening({
    predicate: (_action, state, previousState) =>
      selectThemeSetting(state) !== selectThemeSetting(previousState),
    effect: applyTheme,
  });
  return appearance.onColorSchemeChange((colorScheme) =>
    dispatch(systemColorSchemeChanged(colorScheme)),
  );
}

/** Applies the chosen language and appearance, follows the system's, and syncs with the account. */
export function startSettings(context: FeatureContext): Unsubscribe {
  startLanguage(context);
  startAccountSync(context);
  return startAppearance(context);
}
