import type { NetworkService, NetworkType } from "@/services/device/NetworkService";

import { createObservableValue } from "./createObservableValue";

export interface FakeNetworkService extends NetworkService {
  setNetworkType(networkType: NetworkType): void;
  getCurrentNetworkType(): NetworkType;
}

export function createFakeNetworkService(): FakeNetworkService {
  const networkType = createObservableValue<NetworkType>("wifi");
  return {
    getNetworkType: async () => networkType.getValue(),
    onNetworkTypeChange: networkType.subscribe,
    setNetworkType: networkType.setValue,
    getCurrentNetworkType: networkType.getValue,
  };
}
