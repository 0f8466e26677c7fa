import { configureStore, createListenerMiddleware, type Store } from "@reduxjs/toolkit";
import { REMEMBER_REHYDRATED, rememberReducer } from "redux-remember";

import { restoreSession, startAuth } from "@/features/auth/state";
import { readConnectivity, startConnectivity } from "@/features/connectivity/state";
import { startMessages } from "@/features/messages/state";
import { startPush } from "@/features/push/state";
import { startSettings } from "@/features/settings/state";
import { startSites } from "@/features/sites/state";
import { startUploads } from "@/features/uploads/state";
import type { Services } from "@/services/Services";
import type { Unsubscribe } from "@/services/Unsubscribe";

import { createPersistenceEnhancer } from "./persistence";
import { rootReducer } from "./rootReducer";
import type { AppDispatch, FeatureContext, RootState } from "./types";

const FEATURE_START_FUNCTIONS = [
  startConnectivity,
  startAuth,
  startSettings,
  startSites,
  startPush,
  startMessages,
  startUploads,
];

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface StartingStore {
  store: AppStore;
  /** Resolves once the session is restored, with a function that stops the features. */
  startup: Promise<Unsubscribe>;
}

/** Creates the store, and starts the features as soon as it is rehydrated. */
export function createAppStore(services: Services): StartingStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError: (error) => services.crashReporter.recordError(error),
  });

  const store = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk all cached messages on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    // Prepended, so that its actions pass through the listener middleware.
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().prepend(createPersistenceEnhancer(services)),
  });

  const context: FeatureContext = {
    dispatch: store.dispatch,
    getState: store.getState,
    startListening: listeners.startListening,
    services,
  };

  /** Never throws, because the splash screen stays until the session has been restored. */
  function runStartFunction(
    startFeature: (context: FeatureContext) => Unsubscribe,
  ): Unsubscribe | null {
    try {
      return startFeature(context);
    } catch (error) {
      services.crashReporter.recordError(error);
      return null;
    }
  }

  async function startFeatures(): Promise<Unsubscribe> {
    // redux-remember discards every action that is dispatched before this one.
    await new Promise((resolve) => {
      listeners.startListening({ type: REMEMBER_REHYDRATED, effect: resolve });
    });
    await store.dispatch(readConnectivity());
    const stopFunctions = FEATURE_START_FUNCTIONS.map(runStartFunction);
    await store.dispatch(restoreSession());
    return () => {
      listeners.clearListeners();
      stopFunctions.forEach((stopFeature) => stopFeature?.());
    };
  }

  return { store, startup: startFeatures() };
}
