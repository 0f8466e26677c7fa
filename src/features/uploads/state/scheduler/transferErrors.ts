import { ApiError } from "@/services/api/ApiError";
import { DiskFullError } from "@/services/device/uploads/DiskFullError";

import type { UploadError } from "../Upload";

export class SourceMissingError extends Error {
  constructor(uploadId: string) {
    super(`The source file of uploadId=${uploadId} does not exist`);
    this.name = "SourceMissingError";
  }
}

export class PartStatusError extends Error {
  readonly status: number;

  constructor(partNumber: number, status: number) {
    super(`partNumber=${partNumber}: expected status 200, received ${status}`);
    this.name = "PartStatusError";
    this.status = status;
  }
}

/** Returns why the upload cannot continue, or null when repeating the request may succeed. */
export function getPermanentError(error: unknown): UploadError | null {
  if (error instanceof SourceMissingError) {
    return "sourceMissing";
  }
  if (error instanceof DiskFullError) {
    return "diskFull";
  }
  if ((error instanceof ApiError || error instanceof PartStatusError) && error.status === 404) {
    return "expired";
  }
  // Other part statuses are transient: a retry renews the token (401) and the checksum (400).
  if (error instanceof ApiError && !error.isTransient && !error.isSessionEnded) {
    return error.code === "quota_exceeded" ? "quotaExceeded" : "rejected";
  }
  return null;
}
