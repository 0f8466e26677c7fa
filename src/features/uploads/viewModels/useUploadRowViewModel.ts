import { isSameDay } from "date-fns/isSameDay";

import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";

import type { UploadPresentation } from "./presentUpload";
import { useUploadPresentation } from "./useUploadPresentation";

interface UploadRowViewModel extends UploadPresentation {
  subtitle: string;
  accessibilityLabel: string;
}

export function useUploadRowViewModel(uploadId: string): UploadRowViewModel | null {
  const presentation = useUploadPresentation(uploadId);
  const { formatDateTime, formatDay } = useFormatters();
  const now = useNow();
  if (presentation === null) {
    return null;
  }

  const { upload, badge, percentText, statusText, sizeText } = presentation;
  const formatDate = isSameDay(upload.createdAt, now) ? formatDateTime : formatDay;
  const dateText = formatDate(upload.createdAt, now);
  return {
    ...presentation,
    subtitle: `${sizeText} · ${dateText}`,
    accessibilityLabel: [
      upload.fileName,
      badge.label,
      percentText,
      statusText,
      sizeText,
      dateText,
    ].join(", "),
  };
}
