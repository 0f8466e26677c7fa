import { ApiError } from "@/services/api/ApiError";
import type { CrashReporter } from "@/services/device/CrashReporter";

/** Reports the failure of a background request, unless the network or a sign-out explains it. */
export function reportUnexpectedError(crashReporter: CrashReporter, error: unknown): void {
  if (!(error instanceof ApiError && (error.isTransient || error.isSessionEnded))) {
    crashReporter.recordError(error);
  }
}
