import type { ApiClient } from "./apiClient";
import type { Site } from "./schema";

export interface SitesApi {
  /** Returns the user's sites with their cameras and offline sources. */
  listSites(): Promise<Site[]>;
}

export function createSitesApi({ http }: ApiClient): SitesApi {
  return {
    listSites: async () => (await http.get<Site[]>("/sites")).data,
  };
}
