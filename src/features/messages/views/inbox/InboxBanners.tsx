import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/Banner";
import { createStyles } from "@/features/messages/styles/inbox/messageList.styles";
import { useInboxBanners } from "@/features/messages/viewModels/inbox/useInboxBanners";
import { useFormatters } from "@/hooks/useFormatters";
import { useStyles } from "@/theme";

interface InboxBannersProps {
  now: Date;
  onRetry: () => void;
}

export function InboxBanners({ now, onRetry }: InboxBannersProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["inbox", "common"]);
  const { formatTimeOrDateTime } = useFormatters();
  const { connectionNotice, offlineSources, snoozes, endCameraSnooze } = useInboxBanners(now);
  if (!connectionNotice && offlineSources.length === 0 && snoozes.length === 0) {
    return null;
  }

  return (
    <View style={styles.banners}>
      {connectionNotice?.problem === "offline" && (
        <Banner
          icon="cloud-off-outline"
          tone="warning"
          title={t("connection.offline")}
          message={connectionNotice.message}
        />
      )}
      {connectionNotice?.problem === "unreachable" && (
        <Banner
          icon="cloud-alert-outline"
          tone="critical"
          title={t("connection.unreachable")}
          message={connectionNotice.message}
          action={{ label: t("common:tryAgain"), onPress: onRetry }}
        />
      )}
      {offlineSources.map(({ id, name, lastSeenAt }) => (
        <Banner
          key={id}
          icon="cctv-off"
          tone="critical"
          title={t("offlineSource.title", { sourceName: name })}
          message={t("offlineSource.message", { time: formatTimeOrDateTime(lastSeenAt, now) })}
        />
      ))}
      {snoozes.map(({ cameraId, cameraName, endsAt }) => (
        <Banner
          key={cameraId}
          icon="bell-sleep"
          tone="primary"
          title={t("snooze.title", { cameraName })}
          message={t("snooze.message", { time: formatTimeOrDateTime(endsAt, now) })}
          action={{
            label: t("snooze.end"),
            accessibilityLabel: t("snooze.endLabel", { cameraName }),
            onPress: () => endCameraSnooze(cameraId),
          }}
        />
      ))}
    </View>
  );
}
