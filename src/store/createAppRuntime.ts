import { expireSession } from "@/features/auth/state";
import { getCurrentLanguage } from "@/locales/i18n";
import { createApiClient } from "@/services/api/apiClient";
import { createApi } from "@/services/api/createApi";
import type { DeviceServices, Services } from "@/services/Services";

import { createAppStore, type StartingStore } from "./createAppStore";

interface AppRuntime extends StartingStore {
  services: Services;
}

/** Connects deviceServices, the API at apiUrl and the store. */
export function createAppRuntime(apiUrl: string, deviceServices: DeviceServices): AppRuntime {
  const client = createApiClient({
    baseUrl: apiUrl,
    secureStore: deviceServices.secureStore,
    getLanguage: getCurrentLanguage,
    onSessionExpired: () => store.dispatch(expireSession()),
  });
  const services: Services = { ...deviceServices, api: createApi(client) };
  const { store, startup } = createAppStore(services);
  return { services, store, startup };
}
