import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/viewer/viewerCaption.styles";
import { ThumbnailStrip } from "@/features/messages/views/images/ThumbnailStrip";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import type { Message } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface ViewerCaptionProps {
  message: Message;
  imageIndex: number;
  onPressImage: (imageIndex: number) => void;
  /** A notice above the title. */
  children: ReactNode;
}

export function ViewerCaption({
  message,
  imageIndex,
  onPressImage,
  children,
}: ViewerCaptionProps): ReactElement {
  const styles = useStyles(createStyles);
  const { formatExactDateTime } = useFormatters();
  const now = useNow();
  const { bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isPortrait = height > width;
  const details = [message.cameraName, formatExactDateTime(message.occurredAt, now)];

  return (
    <View style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.content}>
        {children}
        <View accessible>
          <Text variant="rowTitle" color="onImage">
            {message.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.filter(Boolean).join(" · ")}
          </Text>
        </View>
        {isPortrait && (
          <ThumbnailStrip
            images={message.images}
            selectedIndex={imageIndex}
            onPressImage={onPressImage}
          />
        )}
      </View>
    </View>
  );
}
