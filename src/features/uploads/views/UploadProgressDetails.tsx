import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/Badge";
import { Banner } from "@/components/Banner";
import { Card, ListCard } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { ValueRow } from "@/components/ValueRow";
import { useStyles } from "@/theme";

import { isFinished } from "../state/Upload";
import { createStyles } from "../styles/uploadProgressDetails.styles";
import type { UploadHint } from "../viewModels/uploadDetailRules";
import type { UploadDetailViewModel } from "../viewModels/useUploadDetailViewModel";
import { ProgressRing } from "./ProgressRing";

const HINT_ICONS: Record<UploadHint, IconName> = {
  keepOpen: "cellphone",
  canLock: "lock-outline",
  waitingForWifi: "wifi",
  waitingForNetwork: "wifi-off",
  pausedByUser: "content-save-outline",
};

const UNKNOWN_VALUE = "–";

export function UploadProgressDetails({ detail }: { detail: UploadDetailViewModel }): ReactElement {
  const { t } = useTranslation("uploads");
  const styles = useStyles(createStyles);
  const { status, badge, hint } = detail;
  const { error } = detail.upload;
  const hasStopped = status === "failed" || isFinished(detail.upload);

  return (
    <>
      {error !== null && (
        <Banner
          icon="alert-circle-outline"
          tone="critical"
          title={detail.statusText}
          message={t(`error.${error}.advice`)}
        />
      )}
      <Card style={styles.progressCard}>
        <ProgressRing percent={detail.percent} label={detail.percentText} tone={badge.tone} />
        <Badge {...badge} />
        {status !== "sending" && status !== "failed" && (
          <Text variant="caption" color="textMuted" align="center">
            {detail.statusText}
          </Text>
        )}
      </Card>
      <ListCard>
        <ValueRow icon="cloud-upload-outline" label={t("detail.sent")} value={detail.sentText} />
        {!hasStopped && (
          <ValueRow
            icon="speedometer"
            label={t("detail.speed")}
            value={detail.speedText ?? UNKNOWN_VALUE}
          />
        )}
        {!hasStopped && (
          <ValueRow
            icon="timer-sand"
            label={t("detail.timeLeft")}
            value={detail.remainingTimeText ?? UNKNOWN_VALUE}
          />
        )}
      </ListCard>
      {hint !== null && (
        <Banner
          icon={HINT_ICONS[hint]}
          tone="primary"
          title={t(`hint.${hint}.title`)}
          message={t(`hint.${hint}.message`)}
        />
      )}
    </>
  );
}
