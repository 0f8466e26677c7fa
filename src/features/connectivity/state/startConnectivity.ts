import type { NetworkType } from "@/services/device/NetworkService";
import type { Unsubscribe } from "@/services/Unsubscribe";
import type { AppThunk, FeatureContext } from "@/store/types";

import {
  appActivityChanged,
  networkTypeChanged,
  selectIsAppActive,
  selectNetworkType,
} from "./connectivitySlice";

/** A handover between Wi-Fi and mobile data reports a shorter disconnection than this. */
export const DISCONNECTION_DEBOUNCE_MS = 750;

export function readConnectivity(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { network, appLifecycle, crashReporter }) => {
    try {
      dispatch(networkTypeChanged(await network.getNetworkType()));
    } catch (error) {
      crashReporter.recordError(error);
    }
    dispatch(appActivityChanged(appLifecycle.isActive()));
  };
}

/** Dispatches networkTypeChanged and appActivityChanged, each only when its value differs. */
export function startConnectivity({ dispatch, getState, services }: FeatureContext): Unsubscribe {
  let disconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  function setNetworkType(networkType: NetworkType): void {
    if (networkType !== selectNetworkType(getState())) {
      dispatch(networkTypeChanged(networkType));
    }
  }

  function handleNetworkType(networkType: NetworkType): void {
    clearTimeout(disconnectionTimer);
    if (networkType === "none") {
      disconnectionTimer = setTimeout(() => setNetworkType("none"), DISCONNECTION_DEBOUNCE_MS);
    } else {
      setNetworkType(networkType);
    }
  }

  function handleActivity(isActive: boolean): void {
    if (isActive === selectIsAppActive(getState())) {
      return;
    }
    dispatch(appActivityChanged(isActive));
    if (isActive) {
      // A suspended app receives no network events.
      services.network.getNetworkType().then(handleNetworkType, services.crashReporter.recordError);
    }
  }

  const unsubscribeNetwork = services.network.onNetworkTypeChange(handleNetworkType);
  const unsubscribeActivity = services.appLifecycle.onActivityChange(handleActivity);
  return () => {
    clearTimeout(disconnectionTimer);
    unsubscribeNetwork();
    unsubscribeActivity();
  };
}
