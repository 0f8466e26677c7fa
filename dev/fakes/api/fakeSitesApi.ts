import type { Site } from "@/services/api/schema";
import type { SitesApi } from "@/services/api/sitesApi";

import type { FakeBackend } from "./fakeBackend";

export interface FakeSitesApi extends SitesApi {
  setSites(sites: Site[]): void;
}

export function createFakeSitesApi(backend: FakeBackend): FakeSitesApi {
  let storedSites: Site[] = [];
  return {
    setSites(sites) {
      storedSites = sites;
    },
    listSites: () => backend.handleRequest("sites.listSites", () => storedSites),
  };
}
