import { useTranslation } from "react-i18next";

import {
  type ConnectionProblem,
  selectConnectionProblem,
  selectLastUpdatedAt,
  selectPendingChanges,
} from "@/features/messages/state";
import { endSnooze, selectActiveSnoozes } from "@/features/push/state";
import { selectOfflineSources } from "@/features/sites/state";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useFormatters } from "@/hooks/useFormatters";
import type { OfflineSource, Snooze } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface ConnectionNotice {
  problem: ConnectionProblem;
  message: string;
}

interface InboxBannersViewModel {
  connectionNotice: ConnectionNotice | null;
  offlineSources: OfflineSource[];
  snoozes: Snooze[];
  endCameraSnooze: (cameraId: string) => void;
}

/** Returns null before the list has loaded once, when its empty state names the problem. */
function useConnectionNotice(now: Date): ConnectionNotice | null {
  const { t } = useTranslation("inbox");
  const { formatTimeOrDateTime } = useFormatters();
  const problem = useAppSelector(selectConnectionProblem);
  const lastUpdatedAt = useAppSelector(selectLastUpdatedAt);
  const changeCount = useAppSelector(selectPendingChanges).length;
  if (problem === null || lastUpdatedAt === null) {
    return null;
  }
  const sentences = [
    problem === "offline" && t("connection.noAlerts"),
    t("connection.lastUpdated", { time: formatTimeOrDateTime(lastUpdatedAt, now) }),
    changeCount > 0 && t("connection.pendingChanges", { count: changeCount }),
  ];
  return { problem, message: sentences.filter(Boolean).join(" ") };
}

export function useInboxBanners(now: Date): InboxBannersViewModel {
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const { t } = useTranslation("inbox");

  function endCameraSnooze(cameraId: string): void {
    dispatch(endSnooze(cameraId)).catch((error: unknown) =>
      showErrorToast(error, t("snooze.endFailed")),
    );
  }

  return {
    connectionNotice: useConnectionNotice(now),
    offlineSources: useAppSelector(selectOfflineSources),
    snoozes: useAppSelector(selectActiveSnoozes),
    endCameraSnooze,
  };
}
