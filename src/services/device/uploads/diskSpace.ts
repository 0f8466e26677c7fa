import { Paths } from "expo-file-system";

/** Enough for the files of two 16 MiB parts. */
const MIN_AVAILABLE_BYTES = 32 * 1024 * 1024;

/** Android names ENOSPC in its message. iOS localizes the message, so free space decides there. */
export function isCausedByFullDisk(error: unknown): boolean {
  return String(error).includes("ENOSPC") || Paths.availableDiskSpace < MIN_AVAILABLE_BYTES;
}
