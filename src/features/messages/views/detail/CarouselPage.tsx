import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { CameraImage } from "@/components/CameraImage";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { fitImage, type Size } from "@/features/messages/state/imageGeometry";
import { createStyles } from "@/features/messages/styles/detail/carouselPage.styles";
import type { ImageFailures } from "@/features/messages/viewModels/useImageFailures";
import { DetectionOverlay } from "@/features/messages/views/images/DetectionOverlay";
import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import type { MessageImage, Severity } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface CarouselPageProps {
  image: MessageImage;
  severity: Severity;
  size: Size;
  label: string;
  failures: ImageFailures;
  onPress: () => void;
}

export function CarouselPage({
  image,
  severity,
  size,
  label,
  failures,
  onPress,
}: CarouselPageProps): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["detail", "common"]);
  const [isLoaded, setIsLoaded] = useState(false);
  const isCompact = useIsCompactLayout();
  const imageSize = fitImage(image, size);

  if (failures.failedUrls.includes(image.previewUrl)) {
    return (
      <View style={size}>
        {/* Offline, the Inbox has usually cached the thumbnail. */}
        <CameraImage image={image} rendition="thumbnail" style={StyleSheet.absoluteFill} />
        <View style={styles.failure}>
          {!isCompact && <Icon name="image-broken-variant" size={32} color="onImage" />}
          <Text variant="rowTitle" color="onImage" align="center" maxFontSizeMultiplier={1.3}>
            {t("image.loadFailed")}
          </Text>
          <Button
            variant="secondary"
            label={t("common:tryAgain")}
            isBusy={failures.isRetrying}
            onPress={failures.retryImages}
          />
        </View>
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.page, size]}>
      {/* Fills the page while the preview loads, and the margins of an image of another shape. */}
      <CameraImage
        image={image}
        rendition="thumbnail"
        blurRadius={20}
        style={StyleSheet.absoluteFill}
      />
      <View style={imageSize}>
        <CameraImage
          image={image}
          rendition="preview"
          style={imageSize}
          onLoad={() => setIsLoaded(true)}
          onError={() => failures.recordFailure(image.previewUrl)}
          testID="detail-image"
        />
        {isLoaded && <DetectionOverlay image={image} severity={severity} size={imageSize} />}
      </View>
      <View style={styles.enlargeIcon}>
        <Icon name="arrow-expand" size={16} color="onImage" />
      </View>
    </Touchable>
  );
}
