import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { EVENT_TYPE_ICONS } from "@/components/eventPresentation";
import { IconCircle } from "@/components/IconCircle";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/detail/messageSummaryCard.styles";
import type { Message } from "@/services/api/schema";
import { useStyles } from "@/theme";

export function MessageSummaryCard({ message }: { message: Message }): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation("events");

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconCircle icon={EVENT_TYPE_ICONS[message.type]} tone={message.severity} />
        <View style={styles.titles}>
          <Text variant="rowTitle">{t(`type.${message.type}`)}</Text>
          <SeverityBadge severity={message.severity} />
        </View>
      </View>
      <Text selectable>{message.body}</Text>
    </Card>
  );
}
