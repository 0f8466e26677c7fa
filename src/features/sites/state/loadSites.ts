import { selectAuthStatus } from "@/features/auth/state";
import { selectIsOnline } from "@/features/connectivity/state";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { AppThunk } from "@/store/types";

import { sitesLoaded } from "./sitesSlice";

/** Never rejects: after a failure the previous sites remain until the next load. */
export function loadSites(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, crashReporter }) => {
    if (selectAuthStatus(getState()) !== "signedIn" || !selectIsOnline(getState())) {
      return;
    }
    try {
      dispatch(sitesLoaded(await api.sites.listSites()));
    } catch (error) {
      reportUnexpectedError(crashReporter, error);
    }
  };
}
