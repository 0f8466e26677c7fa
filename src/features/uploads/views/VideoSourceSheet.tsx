import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { useStyles } from "@/theme";

import { createStyles } from "../styles/videoSourceSheet.styles";
import type { VideoSourceSheetModel } from "../viewModels/useVideoSourceSheet";

export function VideoSourceSheet({
  isVisible,
  close,
  chooseGallery,
  handleClosed,
}: VideoSourceSheetModel): ReactElement {
  const { t } = useTranslation("uploads");
  const styles = useStyles(createStyles);

  return (
    <BottomSheet
      title={t("uploadVideo")}
      isVisible={isVisible}
      onClose={close}
      onClosed={handleClosed}
    >
      <ListCard>
        <ListRow
          hasChevron
          icon="image-multiple"
          title={t("source.gallery")}
          subtitle={t("source.limits")}
          onPress={chooseGallery}
        />
      </ListCard>
      <Text variant="caption" color="textMuted" style={styles.shareHint}>
        {t("source.shareHint")}
      </Text>
    </BottomSheet>
  );
}
