import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { CameraImage } from "@/components/CameraImage";
import { EVENT_TYPE_ICONS } from "@/components/eventPresentation";
import { IconCircle } from "@/components/IconCircle";
import { SeverityBadge } from "@/components/SeverityBadge";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/featuredRowContent.styles";
import type { MessageRowViewModel } from "@/features/messages/viewModels/inbox/useMessageRow";
import type { MessageImage } from "@/services/api/schema";
import { useStyles } from "@/theme";

import { ResolutionLine } from "./ResolutionLine";
import { RowImageFrame } from "./RowImageFrame";
import { RowTitle } from "./RowTitle";

const BACKDROP_BLUR_RADIUS = 20;

interface FeaturedRowContentProps {
  row: MessageRowViewModel;
  image: MessageImage;
}

export function FeaturedRowContent({ row, image }: FeaturedRowContentProps): ReactElement {
  const styles = useStyles(createStyles);
  const { message } = row;

  return (
    <View testID="featured-row">
      {/* A crop could cut off the subject, so a blurred copy fills the space beside the image. */}
      <RowImageFrame message={message} style={styles.image}>
        <CameraImage
          image={image}
          rendition="thumbnail"
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
        <CameraImage
          image={image}
          rendition="preview"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </RowImageFrame>
      <View style={styles.badge}>
        <SeverityBadge severity={message.severity} />
      </View>
      <View style={styles.caption}>
        <IconCircle icon={EVENT_TYPE_ICONS[message.type]} tone={message.severity} size={40} />
        <View style={styles.texts}>
          <RowTitle message={message} />
          <View style={styles.originLine}>
            <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.origin}>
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
