import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { EVENT_TYPE_ICONS } from "@/components/eventPresentation";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/rowImageFrame.styles";
import type { Message } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface RowImageFrameProps {
  message: Message;
  style: StyleProp<ViewStyle>;
  /** The image, which fills the frame. */
  children: ReactNode;
}

/** Shows the message's type icon until an image covers it, and the number of its images. */
export function RowImageFrame({ message, style, children }: RowImageFrameProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.frame, style]}>
      <Icon name={EVENT_TYPE_ICONS[message.type]} size={34} color="primary" />
      {children}
      {message.images.length > 1 && (
        <View style={styles.imageCount}>
          <Icon name="image-multiple" size={12} color="onImage" />
          <Text variant="label" color="onImage" maxFontSizeMultiplier={1.3}>
            {message.images.length}
          </Text>
        </View>
      )}
    </View>
  );
}
