import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { ValueRow } from "@/components/ValueRow";
import { countPeople, isReceivedLate } from "@/features/messages/state/messageFacts";
import { useFormatters } from "@/hooks/useFormatters";
import type { Message, ReportKind } from "@/services/api/schema";

import { CameraRow } from "./CameraRow";

const REPORT_ICONS: Record<ReportKind, IconName> = {
  heatmap: "fire",
  tracks: "map-marker-path",
  traffic: "chart-line",
};

interface MessageFactsCardProps {
  message: Message;
  now: Date;
}

export function MessageFactsCard({ message, now }: MessageFactsCardProps): ReactElement {
  const { t } = useTranslation(["detail", "events"]);
  const { formatExactDateTime, formatDuration } = useFormatters();
  const { type, reportKind, cameraId, cameraName, sourceName, zoneName, dwellSeconds } = message;
  const peopleCount = countPeople(message);
  const isAnalysis = type === "analysis_done";

  return (
    <ListCard>
      {reportKind !== null && (
        <ValueRow
          icon={REPORT_ICONS[reportKind]}
          label={t("facts.report")}
          value={t(`events:reportKind.${reportKind}`)}
        />
      )}
      {cameraId !== null && cameraName !== null && (
        <CameraRow cameraId={cameraId} cameraName={cameraName} />
      )}
      {cameraId === null && cameraName !== null && (
        <ValueRow icon="cctv" label={t("facts.camera")} value={cameraName} />
      )}
      {cameraName === null && sourceName !== null && (
        <ValueRow
          icon={isAnalysis ? "filmstrip" : "server-network"}
          label={t(isAnalysis ? "facts.video" : "facts.source")}
          value={sourceName}
        />
      )}
      {zoneName !== null && (
        <ValueRow icon="vector-polygon" label={t("facts.zone")} value={zoneName} />
      )}
      {dwellSeconds !== null && (
        <ValueRow
          icon="timer-sand"
          label={t("facts.timeInZone")}
          value={formatDuration(dwellSeconds)}
        />
      )}
      {peopleCount > 1 && (
        <ValueRow icon="account-multiple" label={t("facts.people")} value={String(peopleCount)} />
      )}
      <ValueRow
        icon="clock-outline"
        label={t("facts.time")}
        value={formatExactDateTime(message.occurredAt, now)}
      />
      {isReceivedLate(message) && (
        <ValueRow
          icon="inbox-arrow-down"
          label={t("facts.received")}
          value={formatExactDateTime(message.receivedAt, now)}
        />
      )}
    </ListCard>
  );
}
