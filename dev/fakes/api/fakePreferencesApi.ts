import { EVENT_TYPES_BY_GROUP } from "@/components/eventPresentation";
import type { PreferencesApi } from "@/services/api/preferencesApi";
import type { Preferences } from "@/services/api/schema";

import type { FakeBackend } from "./fakeBackend";

export interface FakePreferencesApi extends PreferencesApi {
  /** The server's value. Tests replace it; the store freezes the object that it receives. */
  preferences: Preferences;
}

export function createFakePreferencesApi(backend: FakeBackend): FakePreferencesApi {
  const eventTypes = Object.values(EVENT_TYPES_BY_GROUP).flat();
  const api: FakePreferencesApi = {
    preferences: { pushEnabled: true, types: eventTypes.map((type) => ({ type, enabled: true })) },
    getPreferences: () =>
      backend.handleRequest("preferences.getPreferences", () => api.preferences),
    updatePreferences: (request) =>
      backend.handleRequest("preferences.updatePreferences", () => {
        const types = api.preferences.types.map(
          (saved) => request.types.find(({ type }) => type === saved.type) ?? saved,
        );
        api.preferences = { pushEnabled: request.pushEnabled, types };
        return api.preferences;
      }),
  };
  return api;
}
