import { nanoid } from "@reduxjs/toolkit";

import { selectCurrentUser } from "@/features/auth/state";
import { DiskFullError } from "@/services/device/uploads/DiskFullError";
import type { IncomingVideo, VideoSelection } from "@/services/device/uploads/IncomingVideo";
import type { AppThunk } from "@/store/types";

import { createQueuedUpload } from "../Upload";
import { uploadAdded } from "../uploadsSlice";
import { getRejectionReason, getVideoMetadata } from "./checkVideo";
import { importFailed, pickingChanged, selectIsPicking } from "./videoImportSlice";

function reportImportError(error: unknown): AppThunk {
  return (dispatch, _getState, { crashReporter }) => {
    if (error instanceof DiskFullError) {
      dispatch(importFailed({ reason: "diskFull" }));
      return;
    }
    crashReporter.recordError(error);
    dispatch(importFailed({ reason: "unreadable" }));
  };
}

function importVideo(video: IncomingVideo): AppThunk<Promise<void>> {
  return async (dispatch, getState, { uploads: { videoStorage } }) => {
    try {
      const metadata = getVideoMetadata(video);
      const reason = getRejectionReason(metadata);
      if (reason !== null) {
        dispatch(importFailed({ reason, fileName: metadata.fileName }));
        return;
      }
      const id = nanoid();
      const localUri = await videoStorage.storeVideo(video.uri, id);
      const userId = selectCurrentUser(getState())?.id ?? null;
      const createdAt = new Date().toISOString();
      dispatch(uploadAdded(createQueuedUpload({ ...metadata, id, userId, localUri, createdAt })));
    } finally {
      videoStorage.discardIncomingVideo(video.uri);
    }
  };
}

/** Queues each video that passes the pre-check, in the order of selection. Never rejects. */
export function importSelection({ videos, failure }: VideoSelection): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if (failure !== null) {
      dispatch(importFailed({ reason: failure }));
    }
    for (const video of videos) {
      await dispatch(importVideo(video)).catch((error: unknown) =>
        dispatch(reportImportError(error)),
      );
    }
  };
}

export function pickVideos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { uploads }) => {
    if (selectIsPicking(getState())) {
      return;
    }
    dispatch(pickingChanged(true));
    try {
      await dispatch(importSelection(await uploads.videoPicker.pickVideos()));
    } catch (error) {
      dispatch(reportImportError(error));
    } finally {
      dispatch(pickingChanged(false));
    }
  };
}

export function importPendingSelection(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { uploads }) => {
    try {
      await dispatch(importSelection(await uploads.videoPicker.getPendingSelection()));
    } catch (error) {
      dispatch(reportImportError(error));
    }
  };
}
