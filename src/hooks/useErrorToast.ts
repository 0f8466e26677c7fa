import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "@/services/api/ApiError";
import { getErrorAdviceKey } from "@/services/api/getErrorAdviceKey";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";

import { useServices } from "./useServices";

/**
 * Returns a function that shows failureText followed by the cause of error. It shows nothing for
 * an ended session, which Sign in explains.
 */
export function useErrorToast(): (error: unknown, failureText: string) => void {
  const { toast, crashReporter } = useServices();
  const { t } = useTranslation();

  return useCallback(
    (error, failureText) => {
      if (error instanceof ApiError && error.isSessionEnded) {
        return;
      }
      reportUnexpectedError(crashReporter, error);
      toast.showError(`${failureText} ${t(getErrorAdviceKey(error))}`);
    },
    [crashReporter, t, toast],
  );
}
