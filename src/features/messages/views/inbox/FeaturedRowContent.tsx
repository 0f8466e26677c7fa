import type { ReactElement } from "react";
import { View } from "react-native";

import { EVENT_TYPE_ICONS } from "@/components/eventPresentation";
import { IconCircle } from "@/components/IconCircle";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/featuredRowContent.styles";
import type { MessageRowViewModel } from "@/features/messages/viewModels/inbox/useMessageRow";
import { useStyles } from "@/theme";

import { ResolutionLine } from "./ResolutionLine";
import { RowImage } from "./RowImage";
import { RowTitle } from "./RowTitle";

export function FeaturedRowContent({ row }: { row: MessageRowViewModel }): ReactElement {
  const styles = useStyles(createStyles);
  const { message } = row;

  return (
    <View testID="featured-row">
      <RowImage message={message} rendition="preview" style={styles.image} />
      <View style={styles.badge}>
        <SeverityBadge severity={message.severity} />
      </View>
      <View style={styles.caption}>
        <IconCircle icon={EVENT_TYPE_ICONS[message.type]} tone={message.severity} size={40} />
        <View style={styles.texts}>
          <RowTitle message={message} />
          <View style={styles.originLine}>
            <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.origin}>
              {row.originText}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.time}>
              {row.timeText}
            </Text>
          </View>
          <ResolutionLine row={row} />
        </View>
      </View>
    </View>
  );
}
