import { ApiError } from "@/services/api/ApiError";
import type { UploadRequest } from "@/services/api/schema";
import type { UploadsApi } from "@/services/api/uploadsApi";

import type { FakeBackend } from "./fakeBackend";

export interface FakeRemoteUpload {
  id: string;
  request: UploadRequest;
  partCount: number;
  parts: Map<number, Uint8Array>;
}

export interface FakeUploadsApi extends UploadsApi {
  partSize: number;
  /** The only token that the part route accepts; changing it expires the previous one. */
  uploadToken: string;
  /** By remoteUploadId. Deleting an entry expires that upload. */
  remoteUploads: Map<string, FakeRemoteUpload>;
  /** The number of every accepted part, in order of arrival, including repeats. */
  receivedPartNumbers: number[];
  /** The part route, as operation "uploads.putPart". Resolves with the HTTP status. */
  putPart(url: string, uploadToken: string, content: Uint8Array): Promise<number>;
}

export function createFakeUploadsApi(backend: FakeBackend): FakeUploadsApi {
  let createdCount = 0;

  function getRemoteUpload(remoteUploadId: string): FakeRemoteUpload {
    const upload = api.remoteUploads.get(remoteUploadId);
    if (!upload) {
      throw new ApiError({ kind: "response", status: 404, code: "not_found" });
    }
    return upload;
  }

  function findOrCreateUpload(request: UploadRequest): FakeRemoteUpload {
    const existingUpload = [...api.remoteUploads.values()].find(
      (upload) => upload.request.clientUploadId === request.clientUploadId,
    );
    if (existingUpload) {
      return existingUpload;
    }
    createdCount += 1;
    const partCount = Math.ceil(request.sizeBytes / api.partSize);
    const upload = { id: `remote-${createdCount}`, request, partCount, parts: new Map() };
    api.remoteUploads.set(upload.id, upload);
    return upload;
  }

  function storePart(url: string, uploadToken: string, content: Uint8Array): void {
    const [remoteUploadId = "", , partSegment] = url.split("/").slice(-3);
    const partNumber = Number(partSegment);
    if (uploadToken !== api.uploadToken) {
      throw new ApiError({ kind: "response", status: 401 });
    }
    const { parts } = getRemoteUpload(remoteUploadId);
    api.receivedPartNumbers.push(partNumber);
    if (!parts.has(partNumber)) {
      parts.set(partNumber, content);
    }
  }

  const api: FakeUploadsApi = {
    partSize: 16_777_216,
    uploadToken: "upload-token",
    remoteUploads: new Map(),
    receivedPartNumbers: [],
    createUpload: (request) =>
      backend.handleRequest("uploads.createUpload", () => {
        const { id, partCount } = findOrCreateUpload(request);
        return {
          remoteUploadId: id,
          partCount,
          partSize: api.partSize,
          uploadToken: api.uploadToken,
        };
      }),
    getUpload: (remoteUploadId) =>
      backend.handleRequest("uploads.getUpload", () => {
        const { parts, partCount } = getRemoteUpload(remoteUploadId);
        return {
          state: parts.size === partCount ? "completed" : "uploading",
          partsDone: [...parts.keys()],
          partSize: api.partSize,
          uploadToken: api.uploadToken,
        };
      }),
    completeUpload: (remoteUploadId) =>
      backend.handleRequest("uploads.completeUpload", () => {
        const { parts, partCount } = getRemoteUpload(remoteUploadId);
        if (parts.size < partCount) {
          throw new ApiError({ kind: "response", status: 409, code: "parts_missing" });
        }
      }),
    abortUpload: (remoteUploadId) =>
      backend.handleRequest("uploads.abortUpload", () => {
        api.remoteUploads.delete(getRemoteUpload(remoteUploadId).id);
      }),
    getPartUrl: (remoteUploadId, partNumber) =>
      `https://api.example.com/uploads/${remoteUploadId}/parts/${partNumber}`,
    async putPart(url, uploadToken, content) {
      try {
        await backend.handleRequest("uploads.putPart", () => storePart(url, uploadToken, content));
        return 200;
      } catch (error) {
        if (error instanceof ApiError && error.status !== null) {
          return error.status;
        }
        throw error;
      }
    },
  };
  return api;
}
