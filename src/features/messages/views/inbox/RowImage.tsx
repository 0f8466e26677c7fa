import type { ImageContentPosition } from "expo-image";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { CameraImage } from "@/components/CameraImage";
import { EVENT_TYPE_ICONS } from "@/components/eventPresentation";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/rowImage.styles";
import type { Message, MessageImage } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface RowImageProps {
  message: Message;
  rendition: "thumbnail" | "preview";
  style: StyleProp<ViewStyle>;
}

/** Keeps the subject visible when an image of another aspect ratio is cropped to its frame. */
function getSubjectPosition(image: MessageImage): ImageContentPosition {
  const box = image.detections[0]?.box;
  if (!box) {
    return "center";
  }
  return { left: `${(box.x + box.width / 2) * 100}%`, top: `${(box.y + box.height / 2) * 100}%` };
}

/** The message's first image. Its type icon shows instead until the image has loaded. */
export function RowImage({ message, rendition, style }: RowImageProps): ReactElement {
  const styles = useStyles(createStyles);
  const [image] = message.images;

  return (
    <View style={[styles.frame, style]}>
      <Icon name={EVENT_TYPE_ICONS[message.type]} size={34} color="primary" />
      {image && (
        <CameraImage
          image={image}
          rendition={rendition}
          // The server has already cropped a thumbnail around its subject.
          contentPosition={rendition === "preview" ? getSubjectPosition(image) : "center"}
          style={StyleSheet.absoluteFill}
        />
      )}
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
