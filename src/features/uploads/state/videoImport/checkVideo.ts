import type { IncomingVideo } from "@/services/device/uploads/IncomingVideo";

import type { VideoMetadata } from "../Upload";

export const MAX_SIZE_BYTES = 5_368_709_120;
const MAX_DURATION_SEC = 86_400;

/** Types that leave open whether a file is a video, so that its extension decides. */
const GENERIC_MIME_TYPES = [
  "",
  "*/*",
  "video/*",
  "application/octet-stream",
  "application/mp4",
  "application/vnd.ms-asf",
  "application/x-matroska",
];

const MIME_TYPES_BY_EXTENSION = new Map([
  ["3gp", "video/3gpp"],
  ["asf", "video/x-ms-asf"],
  ["avi", "video/x-msvideo"],
  ["flv", "video/x-flv"],
  ["m2ts", "video/mp2t"],
  ["m4v", "video/x-m4v"],
  ["mkv", "video/x-matroska"],
  ["mov", "video/quicktime"],
  ["mp4", "video/mp4"],
  ["mpeg", "video/mpeg"],
  ["mpg", "video/mpeg"],
  ["mts", "video/mp2t"],
  ["ts", "video/mp2t"],
  ["webm", "video/webm"],
  ["wmv", "video/x-ms-wmv"],
]);

export type RejectionReason = "notVideo" | "empty" | "tooLarge" | "tooLong";

function resolveMimeType({ mimeType, fileName }: IncomingVideo): string {
  const reportedType = mimeType?.toLowerCase() ?? "";
  if (!GENERIC_MIME_TYPES.includes(reportedType)) {
    return reportedType;
  }
  const extension = fileName.slice(fileName.lastIndexOf(".") + 1).toLowerCase();
  // The server accepts no wildcard.
  const fallbackType = reportedType === "video/*" ? "video/x-unknown" : reportedType;
  return MIME_TYPES_BY_EXTENSION.get(extension) ?? fallbackType;
}

export function getVideoMetadata(video: IncomingVideo): VideoMetadata {
  const { fileName, sizeBytes, durationMs } = video;
  // Both platforms report 0 for a container whose duration they cannot read.
  const durationSec = durationMs !== null && durationMs > 0 ? Math.ceil(durationMs / 1000) : null;
  return { fileName, sizeBytes, durationSec, mimeType: resolveMimeType(video) };
}

/** The pre-check. Returns null when the video may be uploaded. */
export function getRejectionReason(video: VideoMetadata): RejectionReason | null {
  if (!video.mimeType.startsWith("video/")) {
    return "notVideo";
  }
  if (video.sizeBytes === 0) {
    return "empty";
  }
  if (video.sizeBytes > MAX_SIZE_BYTES) {
    return "tooLarge";
  }
  if (video.durationSec !== null && video.durationSec > MAX_DURATION_SEC) {
    return "tooLong";
  }
  return null;
}
