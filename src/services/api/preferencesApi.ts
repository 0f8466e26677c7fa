import type { ApiClient } from "./apiClient";
import type { Preferences } from "./schema";

export interface PreferencesApi {
  getPreferences(): Promise<Preferences>;
  /** Types that `preferences` omits keep their value. The result has every type. */
  updatePreferences(preferences: Preferences): Promise<Preferences>;
}

export function createPreferencesApi({ http }: ApiClient): PreferencesApi {
  return {
    getPreferences: async () => (await http.get<Preferences>("/preferences")).data,
    updatePreferences: async (preferences) =>
      (await http.put<Preferences>("/preferences", preferences)).data,
  };
}
