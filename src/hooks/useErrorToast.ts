import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/services/api/ApiError";

import { useServices } from "./useServices";

/**
 * Returns a function that shows failureText followed by the cause of error.
 * An error other than an ApiError is a defect and goes to the crash reporter.
 */
export function useErrorToast(): (error: unknown, failureText: string) => void {
  const { toast, crashReporter } = useServices();
  const { t } = useTranslation();

  return useCallback(
    (error, failureText) => {
      if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      }
      const isUnreachable = error instanceof ApiError && error.kind !== "response";
      toast.showError(`${failureText} ${t(isUnreachable ? "checkConnection" : "tryAgainLater")}`);
    },
    [crashReporter, t, toast],
  );
}
