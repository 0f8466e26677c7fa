import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/Chip";
import {
  EVENT_TYPE_ICONS,
  EVENT_TYPES_BY_GROUP,
  type EventGroup,
} from "@/components/eventPresentation";
import { SectionLabel } from "@/components/SectionLabel";
import { createStyles } from "@/features/messages/styles/inbox/eventTypeSheet.styles";
import type { InboxFilters } from "@/features/messages/viewModels/inbox/useInboxFilters";
import { useStyles } from "@/theme";

import { FilterSheet } from "./FilterSheet";

const EVENT_GROUPS = Object.keys(EVENT_TYPES_BY_GROUP) as EventGroup[];

export function EventTypeSheet({ filters }: { filters: InboxFilters }): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["inbox", "events"]);
  const selectedTypes = filters.filter.types;

  return (
    <FilterSheet
      isVisible={filters.visibleSheet === "types"}
      title={t("filters.types")}
      hasSelection={selectedTypes.length > 0}
      onReset={filters.resetTypes}
      onClose={filters.closeSheet}
    >
      {EVENT_GROUPS.map((group) => (
        <View key={group} style={styles.group}>
          <SectionLabel>{t(`events:group.${group}`)}</SectionLabel>
          <View style={styles.chips}>
            {EVENT_TYPES_BY_GROUP[group].map((type) => (
              <Chip
                key={type}
                icon={EVENT_TYPE_ICONS[type]}
                label={t(`events:type.${type}`)}
                isSelected={selectedTypes.includes(type)}
                onPress={() => filters.toggleType(type)}
              />
            ))}
          </View>
        </View>
      ))}
    </FilterSheet>
  );
}
