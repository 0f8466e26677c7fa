import type { CrashReporter } from "@/services/device/CrashReporter";

import { ApiError } from "./ApiError";

/** Whether the network, a busy server or the end of the session explains `error`. */
export function isExpectedError(error: unknown): boolean {
  return error instanceof ApiError && (error.isTransient || error.isSessionEnded);
}

/** Reports the failure of a request, unless it is expected. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!isExpectedError(error)) {
    crashReporter.recordError(error);
  }
}
