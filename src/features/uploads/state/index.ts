import type { PersistedSlice } from "@/store/types";

import { transfersSlice } from "./transfersSlice";
import { uploadsSlice, type UploadsState } from "./uploadsSlice";
import { videoImportSlice } from "./videoImport/videoImportSlice";

export { resumeUploadsInBackground } from "./background/resumeUploadsInBackground";
export { selectUnfinishedUploadCount } from "./selectors";
export { startUploads } from "./startUploads";
export { cancelUnfinishedUploads } from "./uploadThunks";
export { selectIsUploadsTabRequested, uploadsTabOpened } from "./videoImport/videoImportSlice";

const persistedUploads: PersistedSlice<UploadsState, UploadsState> = {
  version: 1,
  toStored: (state) => state,
  fromStored: (stored) => stored,
};

export const uploadsReducers = {
  uploads: uploadsSlice.reducer,
  transfers: transfersSlice.reducer,
  videoImport: videoImportSlice.reducer,
};
export const uploadsPersistence = { uploads: persistedUploads };
