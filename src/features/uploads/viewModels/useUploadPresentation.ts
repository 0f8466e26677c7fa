import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";

import { useFormatters } from "@/hooks/useFormatters";
import { useAppSelector } from "@/store/hooks";

import { selectUploadById } from "../state/selectors";
import { selectUploadProgress } from "../state/uploadProgress";
import { presentUpload, type UploadPresentation } from "./presentUpload";
import { useCountdown } from "./useCountdown";

/** Re-renders only when this upload changes. Returns null once its record is deleted. */
export function useUploadPresentation(uploadId: string): UploadPresentation | null {
  const { t } = useTranslation("uploads");
  const formatters = useFormatters();
  const progress = useAppSelector((state) => {
    const upload = selectUploadById(state, uploadId);
    return upload ? selectUploadProgress(state, upload) : null;
  }, shallowEqual);
  const secondsUntilRetry = useCountdown(progress?.retry?.dueAtMs);

  return progress && presentUpload(progress, { t, formatters, secondsUntilRetry });
}
