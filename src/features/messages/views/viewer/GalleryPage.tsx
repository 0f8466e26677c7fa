import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { CameraImage } from "@/components/CameraImage";
import { fitImage } from "@/features/messages/state/imageGeometry";
import type { ImageViewerViewModel } from "@/features/messages/viewModels/useImageViewerViewModel";
import { DetectionOverlay } from "@/features/messages/views/images/DetectionOverlay";
import type { MessageImage, Severity } from "@/services/api/schema";
import { useTheme } from "@/theme";

interface GalleryPageProps {
  image: MessageImage;
  severity: Severity;
  zoomScale: SharedValue<number>;
  viewModel: ImageViewerViewModel;
}

/** The preview, which Message detail has cached, is visible until the full image covers it. */
export function GalleryPage({
  image,
  severity,
  zoomScale,
  viewModel,
}: GalleryPageProps): ReactElement {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [isLoaded, setIsLoaded] = useState(false);
  const size = fitImage(image, useWindowDimensions());
  const layers = [
    { rendition: "preview", url: image.previewUrl },
    { rendition: "full", url: image.url },
  ] as const;

  return (
    <View style={size} testID="viewer-page">
      {!isLoaded && (
        <ActivityIndicator
          aria-label={t("loading")}
          color={colors.onImage}
          style={StyleSheet.absoluteFill}
        />
      )}
      {layers
        .filter(({ url }) => !viewModel.failedUrls.includes(url))
        .map(({ rendition, url }) => (
          <CameraImage
            key={rendition}
            image={image}
            rendition={rendition}
            // A downscaled image would blur when zoomed.
            allowDownscaling={false}
            onLoad={() => setIsLoaded(true)}
            onError={() => viewModel.recordFailure(url)}
            style={StyleSheet.absoluteFill}
            testID={`viewer-${rendition}-image`}
          />
        ))}
      {isLoaded && viewModel.isOverlayVisible && (
        <DetectionOverlay image={image} severity={severity} size={size} zoomScale={zoomScale} />
      )}
    </View>
  );
}
