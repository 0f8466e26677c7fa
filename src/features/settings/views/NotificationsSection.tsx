import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { SwitchRow } from "@/components/SwitchRow";
import type { PushPreferences } from "@/features/settings/viewModels/usePushPreferences";

import { SettingsSection } from "./SettingsSection";

interface NotificationsSectionProps {
  push: PushPreferences;
  onOpenDetails: () => void;
}

export function NotificationsSection({
  push,
  onOpenDetails,
}: NotificationsSectionProps): ReactElement {
  const { t } = useTranslation("settings");
  const { preferences, enabledTypes, isLoading } = push;
  const enabledTypeCount = preferences
    ? t("enabledTypeCount", {
        enabledCount: enabledTypes.length,
        totalCount: preferences.types.length,
      })
    : undefined;

  return (
    <SettingsSection title={t("sections.notifications")}>
      {preferences ? (
        <SwitchRow
          icon="bell"
          title={t("pushNotifications")}
          isOn={preferences.pushEnabled}
          onChange={push.changePushEnabled}
        />
      ) : (
        <ListRow
          icon="bell"
          title={t("pushNotifications")}
          subtitle={isLoading ? undefined : t("pushLoadFailed")}
          trailing={<Icon name="refresh" color="primary" />}
          isBusy={isLoading}
          onPress={push.retryLoad}
        />
      )}
      <ListRow
        icon="tune-variant"
        title={t("notificationSettings")}
        value={enabledTypeCount}
        hasChevron
        onPress={onOpenDetails}
      />
    </SettingsSection>
  );
}
