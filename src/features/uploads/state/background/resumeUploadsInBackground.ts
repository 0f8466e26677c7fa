import { readConnectivity } from "@/features/connectivity/state";
import { sleep } from "@/services/sleep";
import type { AppThunk } from "@/store/types";

import { reconcileUploads, sendPendingAborts } from "../uploadThunks";
import { selectIsJavaScriptRequired } from "./backgroundSelectors";

/** Android ends a background task after 10 minutes. */
const MAX_TASK_DURATION_MS = 9 * 60_000;
const POLL_INTERVAL_MS = 1_000;

/** The body of the periodic background task. The scheduler works while this is pending. */
export function resumeUploadsInBackground(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { uploads: { partTransfer } }) => {
    const deadlineMs = Date.now() + MAX_TASK_DURATION_MS;
    await dispatch(readConnectivity());
    await Promise.all([dispatch(reconcileUploads()), dispatch(sendPendingAborts())]);
    while (
      Date.now() < deadlineMs &&
      selectIsJavaScriptRequired(getState(), partTransfer.isSystemManaged)
    ) {
      await sleep(POLL_INTERVAL_MS);
    }
  };
}
