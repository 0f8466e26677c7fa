import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "@/components/Chip";
import { createStyles } from "@/features/messages/styles/inbox/filterBar.styles";
import type { InboxFilters } from "@/features/messages/viewModels/inbox/useInboxFilters";
import { useStyles } from "@/theme";

function appendCount(label: string, selectedCount: number): string {
  return selectedCount > 0 ? `${label} · ${selectedCount}` : label;
}

export function FilterBar({ filters }: { filters: InboxFilters }): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation("inbox");
  const { types, cameraIds, isUnreadOnly, isUnhandledOnly } = filters.filter;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t("filters.unreadOnly")}
        isSelected={isUnreadOnly}
        onPress={filters.toggleUnreadOnly}
      />
      <Chip
        isMenu
        label={appendCount(t("filters.types"), types.length)}
        isSelected={types.length > 0}
        onPress={() => filters.openSheet("types")}
      />
      <Chip
        isMenu
        label={appendCount(t("filters.cameras"), cameraIds.length)}
        isSelected={cameraIds.length > 0}
        onPress={() => filters.openSheet("cameras")}
      />
      <Chip
        label={t("filters.unhandledOnly")}
        isSelected={isUnhandledOnly}
        onPress={filters.toggleUnhandledOnly}
      />
    </ScrollView>
  );
}
