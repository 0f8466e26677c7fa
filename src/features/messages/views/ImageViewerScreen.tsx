import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { GalleryRefType } from "react-native-zoom-toolkit";

import { Banner } from "@/components/Banner";
import { EmptyState } from "@/components/EmptyState";
import type { ScreenProps } from "@/navigation/types";
import { ThemeContext, themes, useStyles } from "@/theme";

import { createStyles } from "../styles/imageViewerScreen.styles";
import { useImageViewerViewModel } from "../viewModels/useImageViewerViewModel";
import { ImageGallery } from "./viewer/ImageGallery";
import { ViewerCaption } from "./viewer/ViewerCaption";
import { ViewerToolbar } from "./viewer/ViewerToolbar";

export function ImageViewerScreen({ route }: ScreenProps<"ImageViewer">): ReactElement {
  const viewModel = useImageViewerViewModel(route.params.messageId, route.params.imageIndex);
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["detail", "common"]);
  const gallery = useRef<GalleryRefType>(null);
  const { message, imageIndex } = viewModel;
  const image = message?.images[imageIndex];

  if (!message || !image) {
    return <View style={styles.screen} />;
  }
  const hasFullImageFailed = viewModel.failedUrls.includes(image.url);
  const hasFailed = hasFullImageFailed && viewModel.failedUrls.includes(image.previewUrl);
  const retryAction = { label: t("common:tryAgain"), onPress: viewModel.retryImages };

  function showImage(index: number): void {
    viewModel.selectImage(index);
    gallery.current?.setIndex(index);
  }

  return (
    // The viewer is black in both appearances.
    <ThemeContext value={themes.dark}>
      <View
        style={styles.screen}
        onAccessibilityEscape={viewModel.closeViewer}
        testID="image-viewer"
      >
        <ImageGallery
          ref={gallery}
          message={message}
          initialIndex={route.params.imageIndex}
          viewModel={viewModel}
        />
        {/* Not a part of the gallery's page, because the gallery takes every touch on its pages. */}
        {hasFailed && (
          <ScrollView style={styles.failure} contentContainerStyle={styles.failureContent}>
            <EmptyState
              icon="image-broken-variant"
              title={t("image.loadFailed")}
              message={t("common:checkConnection")}
              action={{ ...retryAction, isBusy: viewModel.isRetrying }}
            />
          </ScrollView>
        )}
        {(viewModel.areControlsVisible || hasFailed) && (
          <>
            <ViewerToolbar image={image} imageCount={message.images.length} viewModel={viewModel} />
            <ViewerCaption message={message} imageIndex={imageIndex} onPressImage={showImage}>
              {hasFullImageFailed && !hasFailed && (
                <Banner
                  icon="image-size-select-large"
                  tone="primary"
                  title={t("image.previewOnly")}
                  action={retryAction}
                />
              )}
            </ViewerCaption>
          </>
        )}
      </View>
    </ThemeContext>
  );
}
