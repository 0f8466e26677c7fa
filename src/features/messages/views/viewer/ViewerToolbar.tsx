import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeaderButton } from "@/components/HeaderButton";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/viewer/viewerToolbar.styles";
import type { ImageViewerViewModel } from "@/features/messages/viewModels/useImageViewerViewModel";
import type { MessageImage } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface ViewerToolbarProps {
  image: MessageImage;
  imageCount: number;
  viewModel: ImageViewerViewModel;
}

export function ViewerToolbar({ image, imageCount, viewModel }: ViewerToolbarProps): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["detail", "common"]);
  const { top, left, right } = useSafeAreaInsets();
  const { isOverlayVisible } = viewModel;
  const hasOverlay = image.detections.length > 0 || image.zonePolygon.length > 0;

  return (
    <View style={[styles.toolbar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.buttons}>
        <HeaderButton icon="close" label={t("common:close")} onPress={viewModel.closeViewer} />
      </View>
      <Text role="heading" variant="button" color="onImage" maxFontSizeMultiplier={1.3}>
        {t("image.counter", { position: viewModel.imageIndex + 1, total: imageCount })}
      </Text>
      <View style={[styles.buttons, styles.trailingButtons]}>
        {hasOverlay && (
          <HeaderButton
            icon={isOverlayVisible ? "vector-square" : "selection-off"}
            label={t(isOverlayVisible ? "image.hideOverlay" : "image.showOverlay")}
            onPress={viewModel.toggleOverlay}
          />
        )}
        <HeaderButton
          icon="share-variant"
          label={t("image.share")}
          isBusy={viewModel.isSharing}
          onPress={viewModel.shareImage}
        />
      </View>
    </View>
  );
}
