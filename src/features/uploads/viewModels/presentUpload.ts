import type { TFunction } from "i18next";

import type { IconName } from "@/components/Icon";
import type { Formatters } from "@/locales/formatters";
import type { Tone } from "@/theme";

import { MAX_RETRY_COUNT } from "../state/scheduler/runWithRetries";
import type { UploadState } from "../state/Upload";
import type { UploadProgress } from "../state/uploadProgress";

export interface StateBadge {
  icon: IconName;
  tone: Tone;
  label: string;
}

export interface UploadPresentation extends UploadProgress {
  badge: StateBadge;
  statusText: string;
  percentText: string;
  sizeText: string;
  speedText: string | null;
  remainingTimeText: string | null;
}

interface PresentationContext {
  t: TFunction<"uploads">;
  formatters: Formatters;
  /** The countdown of `retry`. */
  secondsUntilRetry: number;
}

const BADGE_STYLES: Record<UploadState, Omit<StateBadge, "label">> = {
  queued: { icon: "clock-outline", tone: "info" },
  uploading: { icon: "arrow-up", tone: "primary" },
  paused: { icon: "pause", tone: "info" },
  failed: { icon: "alert-circle", tone: "critical" },
  completed: { icon: "check", tone: "success" },
  cancelled: { icon: "close", tone: "info" },
};

/** An estimate is shown coarsely, so that it does not flicker with the speed. */
function roundRemainingSec(remainingSec: number): number {
  return remainingSec < 60
    ? Math.max(5, Math.ceil(remainingSec / 5) * 5)
    : Math.round(remainingSec / 60) * 60;
}

export function presentUpload(
  progress: UploadProgress,
  { t, formatters, secondsUntilRetry }: PresentationContext,
): UploadPresentation {
  const { upload, status, percent, bytesPerSec, remainingSec, retry } = progress;
  const { formatByteSize, formatDuration, formatPercent } = formatters;
  const speedText = bytesPerSec ? t("speed", { size: formatByteSize(bytesPerSec) }) : null;
  const remainingTimeText =
    remainingSec === null ? null : formatDuration(roundRemainingSec(remainingSec));
  // Resume and Retry enter `uploading` even while an earlier upload still has its turn.
  const badgeState = status === "waitingForTurn" ? "queued" : upload.state;

  function getStatusText(): string {
    if (upload.error !== null) {
      return t(`error.${upload.error}.title`);
    }
    if (retry !== null) {
      const delay = formatDuration(secondsUntilRetry);
      return t("status.retrying", {
        delay,
        retryNumber: retry.retryNumber,
        maxRetryCount: MAX_RETRY_COUNT,
      });
    }
    if (speedText !== null && remainingTimeText !== null) {
      return t("speedAndRemainingTime", { speed: speedText, remainingTime: remainingTimeText });
    }
    return t(`status.${status}`);
  }

  return {
    ...progress,
    badge: { ...BADGE_STYLES[badgeState], label: t(`state.${badgeState}`) },
    statusText: getStatusText(),
    percentText: formatPercent(percent / 100),
    sizeText: formatByteSize(upload.sizeBytes),
    speedText,
    remainingTimeText,
  };
}
