import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { createStyles } from "@/features/messages/styles/detail/imageCarousel.styles";
import { useImageFailures } from "@/features/messages/viewModels/useImageFailures";
import { ThumbnailStrip } from "@/features/messages/views/images/ThumbnailStrip";
import type { Message } from "@/services/api/schema";
import { useStyles, useTheme } from "@/theme";

import { CarouselPage } from "./CarouselPage";

const MIN_HEIGHT_TO_WIDTH_RATIO = 9 / 16;
const MAX_HEIGHT_TO_WIDTH_RATIO = 1;

interface ImageCarouselProps {
  message: Message;
  imageIndex: number;
  onSelectImage: (imageIndex: number) => void;
  onOpenImage: (imageIndex: number) => void;
}

/** The first image sets the shape of every page, within limits that keep the text below in view. */
function getPageHeight({ images: [firstImage] }: Message, pageWidth: number): number {
  const ratio = firstImage ? firstImage.height / firstImage.width : 0;
  return (
    pageWidth * Math.min(Math.max(ratio, MIN_HEIGHT_TO_WIDTH_RATIO), MAX_HEIGHT_TO_WIDTH_RATIO)
  );
}

export function ImageCarousel({
  message,
  imageIndex,
  onSelectImage,
  onOpenImage,
}: ImageCarouselProps): ReactElement {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const { t } = useTranslation("detail");
  const failures = useImageFailures(message.id);
  const windowSize = useWindowDimensions();
  // The shorter side, so that the pages keep their offset while the viewer above them rotates.
  const width = Math.min(windowSize.width, windowSize.height) - 2 * spacing.lg;
  const pageSize = { width, height: getPageHeight(message, width) };
  const { images } = message;

  return (
    <View style={styles.container}>
      <View style={[styles.frame, pageSize]}>
        <ScrollView
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={(event) => onSelectImage(Math.round(event.nativeEvent.contentOffset.x / width))}
        >
          {images.map((image, index) => (
            <CarouselPage
              key={image.id}
              image={image}
              severity={message.severity}
              size={pageSize}
              label={t("image.enlarge", { position: index + 1, total: images.length })}
              failures={failures}
              onPress={() => onOpenImage(index)}
            />
          ))}
        </ScrollView>
      </View>
      <ThumbnailStrip images={images} selectedIndex={imageIndex} onPressImage={onOpenImage} />
    </View>
  );
}
