import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { ScrollScreen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useNotificationSettingsViewModel } from "@/features/settings/viewModels/useNotificationSettingsViewModel";
import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";

import { EventTypeSwitches } from "./EventTypeSwitches";
import { OfflineBanner } from "./OfflineBanner";
import { PermissionBanner } from "./PermissionBanner";

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const isCompact = useIsCompactLayout();
  const { push, isOnline, snoozeCount, isSendingTest, sendTestNotification, openSnoozedCameras } =
    useNotificationSettingsViewModel();

  return (
    <ScrollScreen
      header={
        <StackHeader title={t("notifications.title")} subtitle={t("notifications.subtitle")} />
      }
    >
      <PermissionBanner />
      {!isOnline && <OfflineBanner />}
      {push.preferences?.pushEnabled === false && (
        <Banner
          icon="bell-off-outline"
          tone="primary"
          title={t("notifications.paused.title")}
          message={t("notifications.paused.text")}
          action={{
            label: t("notifications.paused.action"),
            onPress: () => push.changePushEnabled(true),
          }}
        />
      )}
      <ListCard>
        <ListRow
          icon="bell-sleep"
          title={t("snoozes.title")}
          // A compact row puts its value below the title, where the subtitle would run into it.
          subtitle={isCompact ? undefined : t("snoozes.subtitle")}
          value={snoozeCount > 0 ? String(snoozeCount) : t("snoozes.none")}
          hasChevron
          onPress={openSnoozedCameras}
        />
        <ListRow
          icon="send"
          title={t("testPush.action")}
          isBusy={isSendingTest}
          onPress={sendTestNotification}
        />
      </ListCard>
      <EventTypeSwitches push={push} isOnline={isOnline} />
    </ScrollScreen>
  );
}
