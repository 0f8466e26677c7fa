import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from "@reduxjs/toolkit";

import { sessionEnded, sessionStarted } from "@/features/auth/state";

import { countBytesSent } from "./parts";
import { transitionUpload, type UploadEvent } from "./transitionUpload";
import { isFinished, type Upload } from "./Upload";

export interface UploadsState extends EntityState<Upload, string> {
  /** Cancelled uploads that the server has yet to abort. They outlive their list entries. */
  pendingAborts: Upload[];
}

type UploadAction<Payload> = PayloadAction<{ uploadId: string } & Payload>;

/** Unsorted, so `ids` is in order of creation. */
export const uploadsAdapter = createEntityAdapter<Upload>();

const initialState: UploadsState = uploadsAdapter.getInitialState({ pendingAborts: [] });

function findUnfinishedUpload(state: UploadsState, uploadId: string): Upload | undefined {
  const upload = state.entities[uploadId];
  return upload && !isFinished(upload) ? upload : undefined;
}

function setPartsDone(upload: Upload, partsDone: number[]): void {
  upload.partsDone = partsDone;
  upload.bytesSent = Math.max(upload.bytesSent, countBytesSent(upload));
}

export const uploadsSlice = createSlice({
  name: "uploads",
  initialState,
  reducers: {
    uploadAdded(state, { payload }: PayloadAction<Upload>) {
      uploadsAdapter.addOne(state, payload);
    },
    uploadTransitioned(state, { payload }: UploadAction<{ event: UploadEvent }>) {
      const upload = findUnfinishedUpload(state, payload.uploadId);
      if (!upload) {
        return;
      }
      const nextUpload = transitionUpload(upload, payload.event);
      state.entities[upload.id] = nextUpload;
      if (nextUpload.state === "cancelled") {
        state.pendingAborts.push(nextUpload);
      }
    },
    remoteUploadCreated(
      state,
      { payload }: UploadAction<{ remoteUploadId: string; partSize: number }>,
    ) {
      const upload = findUnfinishedUpload(state, payload.uploadId);
      if (upload) {
        upload.remoteUploadId = payload.remoteUploadId;
        upload.partSize = payload.partSize;
      }
    },
    partAcknowledged(state, { payload }: UploadAction<{ partNumber: number }>) {
      const upload = findUnfinishedUpload(state, payload.uploadId);
      if (upload && !upload.partsDone.includes(payload.partNumber)) {
        setPartsDone(upload, [...upload.partsDone, payload.partNumber]);
      }
    },
    partsReconciled(state, { payload }: UploadAction<{ partsDone: number[] }>) {
      const upload = findUnfinishedUpload(state, payload.uploadId);
      if (upload) {
        setPartsDone(upload, payload.partsDone);
      }
    },
    progressSaved(state, { payload }: UploadAction<{ bytesSent: number }>) {
      const upload = state.entities[payload.uploadId];
      if (upload) {
        upload.bytesSent = Math.max(upload.bytesSent, payload.bytesSent);
      }
    },
    uploadDeleted(state, { payload: uploadId }: PayloadAction<string>) {
      if (!findUnfinishedUpload(state, uploadId)) {
        uploadsAdapter.removeOne(state, uploadId);
      }
    },
    abortSettled(state, { payload: uploadId }: PayloadAction<string>) {
      state.pendingAborts = state.pendingAborts.filter(({ id }) => id !== uploadId);
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionStarted, (state, { payload: { user } }) => {
      for (const upload of Object.values(state.entities)) {
        upload.userId ??= user.id;
        if (upload.userId !== user.id) {
          uploadsAdapter.removeOne(state, upload.id);
        }
      }
      state.pendingAborts = state.pendingAborts.filter(({ userId }) => userId === user.id);
    });
    builder.addCase(sessionEnded, (state, { payload: { reason } }) => {
      if (reason !== "expired") {
        uploadsAdapter.removeAll(state);
      }
      if (reason === "accountDeleted") {
        state.pendingAborts = [];
      }
    });
  },
});

export const {
  uploadAdded,
  uploadTransitioned,
  remoteUploadCreated,
  partAcknowledged,
  partsReconciled,
  progressSaved,
  uploadDeleted,
  abortSettled,
} = uploadsSlice.actions;
