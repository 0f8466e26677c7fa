import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";

import type { NetworkService, NetworkType } from "./NetworkService";

// isInternetReachable is ignored: a site's server can be on a network without internet access.
function toNetworkType({ type, isConnected }: NetworkState): NetworkType {
  if (!isConnected) {
    return "none";
  }
  // A connection of unknown type may be metered, so it counts as mobile data.
  const isUnmetered = type === NetworkStateType.WIFI || type === NetworkStateType.ETHERNET;
  return isUnmetered ? "wifi" : "cellular";
}

export function createExpoNetworkService(): NetworkService {
  return {
    getNetworkType: async () => toNetworkType(await getNetworkStateAsync()),
    onNetworkTypeChange(listener) {
      const subscription = addNetworkStateListener((state) => listener(toNetworkType(state)));
      return () => subscription.remove();
    },
  };
}
