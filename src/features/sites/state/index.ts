import { persistedSitesSlice, sitesSlice } from "./sitesSlice";

export { loadSites } from "./loadSites";
export { selectCameras, selectOfflineSources, selectSites } from "./sitesSlice";
export { startSites } from "./startSites";

export const sitesReducers = { sites: sitesSlice.reducer };
export const sitesPersistence = { sites: persistedSitesSlice };
