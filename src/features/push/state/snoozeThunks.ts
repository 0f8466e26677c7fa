import type { Snooze, SnoozeDuration } from "@/services/api/schema";
import type { AppThunk } from "@/store/types";

import { selectActiveSnoozes, snoozeEnded, snoozesReceived, snoozeStarted } from "./snoozesSlice";

interface SnoozeOptions {
  cameraId: string;
  durationMinutes: SnoozeDuration;
}

export function loadSnoozes(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const snoozesBeforeRequest = selectActiveSnoozes(getState());
    const snoozes = await api.snoozes.listSnoozes();
    // A snooze that started or ended in the meantime is newer than this response.
    if (selectActiveSnoozes(getState()) === snoozesBeforeRequest) {
      dispatch(snoozesReceived(snoozes));
    }
  };
}

export function snoozeCamera({
  cameraId,
  durationMinutes,
}: SnoozeOptions): AppThunk<Promise<Snooze>> {
  return async (dispatch, _getState, { api }) => {
    const snooze = await api.snoozes.snoozeCamera(cameraId, durationMinutes);
    dispatch(snoozeStarted(snooze));
    return snooze;
  };
}

/** Not optimistic: the app must not show a camera as unmuted while the server still mutes it. */
export function endSnooze(cameraId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.snoozes.endSnooze(cameraId);
    dispatch(snoozeEnded(cameraId));
  };
}
