import { type ComponentRef, type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { CameraImage } from "@/components/CameraImage";
import { Touchable } from "@/components/Touchable";
import {
  createStyles,
  THUMBNAIL_CELL_WIDTH,
} from "@/features/messages/styles/images/thumbnailStrip.styles";
import type { MessageImage } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface ThumbnailStripProps {
  images: MessageImage[];
  selectedIndex: number;
  onPressImage: (imageIndex: number) => void;
}

/** Renders nothing for a single image. */
export function ThumbnailStrip({
  images,
  selectedIndex,
  onPressImage,
}: ThumbnailStripProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const { t } = useTranslation("detail");
  const isMotionReduced = useReducedMotion();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  // Keeps the selected thumbnail in view, with its predecessor before it.
  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedIndex - 1) * THUMBNAIL_CELL_WIDTH,
      animated: !isMotionReduced,
    });
  }, [isMotionReduced, selectedIndex]);

  if (images.length < 2) {
    return null;
  }
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
    >
      {images.map((image, index) => (
        <Touchable
          key={image.id}
          aria-label={t("image.label", { position: index + 1, total: images.length })}
          accessibilityState={{ selected: index === selectedIndex }}
          onPress={() => onPressImage(index)}
          style={[styles.cell, index === selectedIndex && styles.selectedCell]}
        >
          <CameraImage image={image} rendition="thumbnail" style={styles.thumbnail} />
        </Touchable>
      ))}
    </ScrollView>
  );
}
