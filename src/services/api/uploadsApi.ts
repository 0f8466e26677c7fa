import type { ApiClient } from "./apiClient";
import type { CreatedUpload, RemoteUpload, UploadRequest } from "./schema";

export interface UploadsApi {
  /** Idempotent on `request.clientUploadId`. */
  createUpload(request: UploadRequest): Promise<CreatedUpload>;
  getUpload(remoteUploadId: string): Promise<RemoteUpload>;
  completeUpload(remoteUploadId: string): Promise<void>;
  abortUpload(remoteUploadId: string): Promise<void>;
  /** Part bodies bypass axios: PartTransferService PUTs them to this absolute URL. */
  getPartUrl(remoteUploadId: string, partNumber: number): string;
}

export function createUploadsApi({ http }: ApiClient): UploadsApi {
  return {
    async createUpload(request) {
      return (await http.post<CreatedUpload>("/uploads", request)).data;
    },
    async getUpload(remoteUploadId) {
      return (await http.get<RemoteUpload>(`/uploads/${remoteUploadId}`)).data;
    },
    async completeUpload(remoteUploadId) {
      await http.post(`/uploads/${remoteUploadId}/complete`);
    },
    async abortUpload(remoteUploadId) {
      await http.delete(`/uploads/${remoteUploadId}`);
    },
    getPartUrl(remoteUploadId, partNumber) {
      return http.getUri({ url: `/uploads/${remoteUploadId}/parts/${partNumber}` });
    },
  };
}
