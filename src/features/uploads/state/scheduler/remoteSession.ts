import { toUploadRequest } from "../Upload";
import { remoteUploadCreated } from "../uploadsSlice";
import { fetchRemoteUpload } from "../uploadThunks";
import type { TransferContext } from "./TransferContext";
import { SourceMissingError } from "./transferErrors";

/** The server's side of one transfer. The upload token is held here and never persisted. */
export interface RemoteSession {
  remoteUploadId: string;
  getUploadToken: () => string;
  /** Refetches the acknowledged parts and the token. Concurrent calls share one request. */
  refresh: () => Promise<void>;
}

export function assertSourceExists({ uploadId, getUpload, services }: TransferContext): void {
  if (!services.uploads.videoStorage.hasVideo(getUpload().localUri)) {
    throw new SourceMissingError(uploadId);
  }
}

async function createRemoteUpload(context: TransferContext): Promise<string> {
  const { uploadId, dispatch, getUpload, services } = context;
  assertSourceExists(context);
  const { remoteUploadId, partSize } = await services.api.uploads.createUpload(
    toUploadRequest(getUpload()),
  );
  dispatch(remoteUploadCreated({ uploadId, remoteUploadId, partSize }));
  return remoteUploadId;
}

export async function openRemoteSession(context: TransferContext): Promise<RemoteSession> {
  const { uploadId, dispatch, getUpload } = context;
  const remoteUploadId = getUpload().remoteUploadId ?? (await createRemoteUpload(context));
  let { uploadToken } = await dispatch(fetchRemoteUpload(uploadId, remoteUploadId));
  let pendingRefresh: Promise<void> | null = null;

  async function refetchUpload(): Promise<void> {
    try {
      ({ uploadToken } = await dispatch(fetchRemoteUpload(uploadId, remoteUploadId)));
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    remoteUploadId,
    getUploadToken: () => uploadToken,
    refresh: () => (pendingRefresh ??= refetchUpload()),
  };
}
