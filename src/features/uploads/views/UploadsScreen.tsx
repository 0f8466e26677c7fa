import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { SwipeListView } from "react-native-swipe-list-view";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useStyles } from "@/theme";

import { createStyles } from "../styles/uploadsScreen.styles";
import { SWIPE_ACTION_WIDTH } from "../styles/uploadSwipeAction.styles";
import { useUploadsViewModel } from "../viewModels/useUploadsViewModel";
import { CancelUploadDialog } from "./CancelUploadDialog";
import { ImportErrorDialog } from "./ImportErrorDialog";
import { PreparingCard } from "./PreparingCard";
import { UploadRow } from "./UploadRow";
import { UploadSwipeAction } from "./UploadSwipeAction";
import { VideoSourceSheet } from "./VideoSourceSheet";

/** The library's default of 2 points would turn a slightly unsteady tap into a swipe. */
const SWIPE_START_DISTANCE = 10;

export function UploadsScreen(): ReactElement {
  const { t } = useTranslation("uploads");
  const styles = useStyles(createStyles);
  const { subtitle, uploadIds, isPicking, isOffline, sourceSheet, cancelConfirmation, openUpload } =
    useUploadsViewModel();
  const offlineBanner = isOffline && (
    <Banner icon="wifi-off" tone="info" title={t("offline.title")} message={t("offline.message")} />
  );

  return (
    <Screen>
      <TabHeader title={t("title")} subtitle={subtitle} />
      {uploadIds.length === 0 && !isPicking ? (
        <ScrollView contentContainerStyle={styles.content}>
          {offlineBanner}
          <EmptyState
            icon="movie-open-plus-outline"
            title={t("empty.title")}
            message={t("empty.message")}
            action={{ label: t("uploadVideo"), onPress: sourceSheet.open }}
          />
        </ScrollView>
      ) : (
        <>
          <SwipeListView
            data={uploadIds}
            keyExtractor={(uploadId) => uploadId}
            contentContainerStyle={[styles.content, styles.listContent]}
            ListHeaderComponentStyle={styles.listHeader}
            ListHeaderComponent={
              isOffline || isPicking ? (
                <>
                  {offlineBanner}
                  {isPicking && <PreparingCard />}
                </>
              ) : undefined
            }
            renderItem={({ item: uploadId }) => (
              <UploadRow
                uploadId={uploadId}
                onPress={() => openUpload(uploadId)}
                onRequestCancel={cancelConfirmation.open}
              />
            )}
            renderHiddenItem={({ item: uploadId }, rows) => (
              <UploadSwipeAction
                uploadId={uploadId}
                onRequestCancel={() => {
                  rows[uploadId]?.closeRow();
                  cancelConfirmation.open(uploadId);
                }}
              />
            )}
            disableRightSwipe
            disableHiddenLayoutCalculation
            directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
            rightOpenValue={-SWIPE_ACTION_WIDTH}
            stopRightSwipe={-1.5 * SWIPE_ACTION_WIDTH}
            friction={14}
            tension={120}
          />
          <Button
            icon="plus"
            label={t("uploadVideo")}
            isBusy={isPicking}
            onPress={sourceSheet.open}
            style={styles.floatingButton}
          />
        </>
      )}
      <VideoSourceSheet {...sourceSheet} />
      <CancelUploadDialog {...cancelConfirmation} />
      <ImportErrorDialog />
    </Screen>
  );
}
