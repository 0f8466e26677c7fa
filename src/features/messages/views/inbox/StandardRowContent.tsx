import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CameraImage } from "@/components/CameraImage";
import { EVENT_TYPE_ICONS } from "@/components/eventPresentation";
import { Icon } from "@/components/Icon";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/messageRow.styles";
import type { MessageRowViewModel } from "@/features/messages/viewModels/inbox/useMessageRow";
import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import { useStyles } from "@/theme";

import { ResolutionLine } from "./ResolutionLine";
import { RowImageFrame } from "./RowImageFrame";
import { RowTitle } from "./RowTitle";

export function StandardRowContent({ row }: { row: MessageRowViewModel }): ReactElement {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const { message } = row;
  const [image] = message.images;

  return (
    <View style={styles.standardRow}>
      <RowImageFrame
        message={message}
        style={[styles.thumbnail, isCompact && styles.compactThumbnail]}
      >
        {image && (
          <CameraImage image={image} rendition="thumbnail" style={StyleSheet.absoluteFill} />
        )}
      </RowImageFrame>
      <View style={styles.texts}>
        <RowTitle message={message}>
          <Icon name={EVENT_TYPE_ICONS[message.type]} size={18} color={message.severity} />
        </RowTitle>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {row.originText}
        </Text>
        <ResolutionLine row={row} />
        <View style={styles.badgeLine}>
          <SeverityBadge severity={message.severity} />
          <Text variant="caption" color="textMuted" style={styles.time}>
            {row.timeText}
          </Text>
        </View>
      </View>
    </View>
  );
}
