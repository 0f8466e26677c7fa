import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  EVENT_TYPE_ICONS,
  EVENT_TYPES_BY_GROUP,
  type EventGroup,
} from "@/components/eventPresentation";
import { SwitchRow } from "@/components/SwitchRow";
import type { PushPreferences } from "@/features/settings/viewModels/usePushPreferences";

import { LoadError } from "./LoadError";
import { RowsSkeleton } from "./RowsSkeleton";
import { SettingsSection } from "./SettingsSection";

const GROUP_ORDER: EventGroup[] = ["safety", "people", "behaviour", "reports"];

interface EventTypeSwitchesProps {
  push: PushPreferences;
  isOnline: boolean;
}

export function EventTypeSwitches({ push, isOnline }: EventTypeSwitchesProps): ReactNode {
  const { t } = useTranslation(["events", "settings"]);
  if (push.isLoading) {
    return <RowsSkeleton rowCount={7} />;
  }
  if (push.preferences === null) {
    return (
      <LoadError
        title={t("settings:notifications.loadFailed")}
        isOnline={isOnline}
        onRetry={push.retryLoad}
      />
    );
  }

  return GROUP_ORDER.map((group) => (
    <SettingsSection key={group} title={t(`group.${group}`)}>
      {EVENT_TYPES_BY_GROUP[group].map((type) => (
        <SwitchRow
          key={type}
          icon={EVENT_TYPE_ICONS[type]}
          title={t(`type.${type}`)}
          isOn={push.enabledTypes.includes(type)}
          onChange={(isOn) => push.changeTypeEnabled(type, isOn)}
        />
      ))}
    </SettingsSection>
  ));
}
