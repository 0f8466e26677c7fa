import { type AccountApi, createAccountApi } from "./accountApi";
import type { ApiClient } from "./apiClient";
import { type AuthApi, createAuthApi } from "./authApi";
import { type ConfigApi, createConfigApi } from "./configApi";
import { createDevicesApi, type DevicesApi } from "./devicesApi";
import { createLiveApi, type LiveApi } from "./liveApi";
import { createMessagesApi, type MessagesApi } from "./messagesApi";
import { createPreferencesApi, type PreferencesApi } from "./preferencesApi";
import { createSitesApi, type SitesApi } from "./sitesApi";
import { createSnoozesApi, type SnoozesApi } from "./snoozesApi";
import { createUploadsApi, type UploadsApi } from "./uploadsApi";

export interface Api {
  account: AccountApi;
  auth: AuthApi;
  config: ConfigApi;
  devices: DevicesApi;
  live: LiveApi;
  messages: MessagesApi;
  preferences: PreferencesApi;
  sites: SitesApi;
  snoozes: SnoozesApi;
  uploads: UploadsApi;
}

export function createApi(client: ApiClient): Api {
  return {
    account: createAccountApi(client),
    auth: createAuthApi(client),
    config: createConfigApi(client),
    devices: createDevicesApi(client),
    live: createLiveApi(client),
    messages: createMessagesApi(client),
    preferences: createPreferencesApi(client),
    sites: createSitesApi(client),
    snoozes: createSnoozesApi(client),
    uploads: createUploadsApi(client),
  };
}
