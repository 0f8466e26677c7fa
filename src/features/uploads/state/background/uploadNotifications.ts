import { createFormatters } from "@/locales/formatters";
import { getCurrentLanguage, i18n } from "@/locales/i18n";
import type { ProgressNotification } from "@/services/device/uploads/BackgroundExecution";
import type { UploadNotification } from "@/services/device/uploads/UploadNotifier";

import type { Upload, UploadError } from "../Upload";
import type { UploadProgress } from "../uploadProgress";

export const INTERRUPTION_NOTIFICATION_ID = "interrupted";

const t = i18n.getFixedT(null, "uploads");

export function buildProgressNotification({
  upload,
  status,
  percent,
}: UploadProgress): ProgressNotification {
  const isWaiting = status === "waitingForNetwork" || status === "waitingForWifi";
  const { formatPercent } = createFormatters(getCurrentLanguage());
  const detail = isWaiting ? t(`status.${status}`) : formatPercent(percent / 100);
  return {
    title: t("notification.progressTitle"),
    body: `${upload.fileName} · ${detail}`,
    percent,
  };
}

export function buildFailureNotification(upload: Upload, error: UploadError): UploadNotification {
  return {
    id: `failed-${upload.id}`,
    title: t("notification.failedTitle"),
    body: `${upload.fileName} · ${t(`error.${error}.title`)}`,
    channelName: t("title"),
  };
}

export function buildInterruptionNotification(): UploadNotification {
  return {
    id: INTERRUPTION_NOTIFICATION_ID,
    title: t("notification.interruptedTitle"),
    body: t("notification.interruptedBody"),
    channelName: t("title"),
  };
}
