import { selectIsOnline } from "@/features/connectivity/state";
import { ApiError } from "@/services/api/ApiError";
import type { RemoteUpload } from "@/services/api/schema";
import type { AppThunk } from "@/store/types";

import { selectPendingAborts, selectUnfinishedUploads, selectUploadById } from "./selectors";
import { toUploadRequest, type Upload } from "./Upload";
import { abortSettled, partsReconciled, uploadTransitioned } from "./uploadsSlice";

export function markUploadCompleted(uploadId: string): AppThunk {
  return (dispatch) => {
    const completedAt = new Date().toISOString();
    dispatch(uploadTransitioned({ uploadId, event: { type: "completed", completedAt } }));
  };
}

/** Fetches the server's record of an upload and applies its parts and completion to the store. */
export function fetchRemoteUpload(
  uploadId: string,
  remoteUploadId: string,
): AppThunk<Promise<RemoteUpload>> {
  return async (dispatch, getState, { api }) => {
    const remoteUpload = await api.uploads.getUpload(remoteUploadId);
    // A Retry may have restarted the upload under another remoteUploadId during the request.
    if (selectUploadById(getState(), uploadId)?.remoteUploadId !== remoteUploadId) {
      return remoteUpload;
    }
    if (remoteUpload.state === "completed") {
      dispatch(markUploadCompleted(uploadId));
    } else {
      dispatch(partsReconciled({ uploadId, partsDone: remoteUpload.partsDone }));
    }
    return remoteUpload;
  };
}

/** Picks up parts that the system delivered while the app was suspended or terminated. */
export function reconcileUploads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A failed request is ignored here: the scheduler repeats it before it sends any part.
    await Promise.allSettled(
      selectUnfinishedUploads(getState()).flatMap(({ id, remoteUploadId }) =>
        remoteUploadId === null ? [] : [dispatch(fetchRemoteUpload(id, remoteUploadId))],
      ),
    );
  };
}

function sendAbort(upload: Upload): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, crashReporter }) => {
    try {
      // The server may hold an upload whose creation response was lost; repeating it yields the id.
      const remoteUploadId =
        upload.remoteUploadId ??
        (await api.uploads.createUpload(toUploadRequest(upload))).remoteUploadId;
      await api.uploads.abortUpload(remoteUploadId);
      dispatch(abortSettled(upload.id));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      } else if (error.status === 400 || error.status === 404) {
        // The server holds nothing for this upload.
        dispatch(abortSettled(upload.id));
      }
    }
  };
}

/** Makes one attempt at each pending abort. Never rejects. */
export function sendPendingAborts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      await Promise.all(
        selectPendingAborts(getState()).map((upload) => dispatch(sendAbort(upload))),
      );
    }
  };
}

/** Runs before sign-out. An abort that cannot be sent waits for the same user's next sign-in. */
export function cancelUnfinishedUploads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Newest first, so that no cancellation starts the next upload in the queue.
    for (const { id } of [...selectUnfinishedUploads(getState())].reverse()) {
      dispatch(uploadTransitioned({ uploadId: id, event: { type: "cancelled" } }));
    }
    await dispatch(sendPendingAborts());
  };
}
