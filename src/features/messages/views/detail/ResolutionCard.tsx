import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/detail/resolutionCard.styles";
import { useFormatters } from "@/hooks/useFormatters";
import type { Resolution } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface ResolutionCardProps {
  resolution: Resolution;
  now: Date;
}

export function ResolutionCard({ resolution, now }: ResolutionCardProps): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["detail", "events"]);
  const { formatDateTime } = useFormatters();
  const { userName, outcome, note, createdAt } = resolution;
  const summary = `${t(`events:outcome.${outcome}`)} · ${formatDateTime(createdAt, now)}`;

  return (
    <View accessible style={styles.card}>
      <Icon name="check-decagram" size={24} color="success" />
      <View style={styles.texts}>
        <Text variant="rowTitle" color="success">
          {userName ? t("resolution.handledBy", { userName }) : t("resolution.handled")}
        </Text>
        <Text variant="caption">{summary}</Text>
        {note !== null && <Text style={styles.note}>{note}</Text>}
      </View>
    </View>
  );
}
