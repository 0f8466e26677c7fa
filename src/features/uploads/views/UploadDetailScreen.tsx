import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, type ButtonProps } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { Screen, ScrollScreen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ScreenProps } from "@/navigation/types";

import type { UploadAction } from "../viewModels/uploadDetailRules";
import { useUploadDetailViewModel } from "../viewModels/useUploadDetailViewModel";
import { CancelUploadDialog } from "./CancelUploadDialog";
import { UploadCompletion } from "./UploadCompletion";
import { UploadProgressDetails } from "./UploadProgressDetails";

const BUTTON_STYLES: Record<UploadAction, Pick<ButtonProps, "icon" | "variant">> = {
  cancel: { icon: "close", variant: "destructive" },
  delete: { icon: "trash-can-outline", variant: "destructive" },
  pause: { icon: "pause" },
  resume: { icon: "play" },
  retry: { icon: "refresh" },
  openWebsite: { icon: "open-in-new" },
};

export function UploadDetailScreen({ route }: ScreenProps<"UploadDetail">): ReactElement {
  const { t } = useTranslation("uploads");
  const detail = useUploadDetailViewModel(route.params.uploadId);
  // After Delete, the screen remains mounted during its closing transition.
  if (detail === null) {
    return (
      <Screen>
        <StackHeader title={t("title")} />
      </Screen>
    );
  }

  const buttons = detail.actions.map((action) => (
    <Button
      key={action}
      {...BUTTON_STYLES[action]}
      label={t(`action.${action}`)}
      isBusy={detail.isOpeningWebsite}
      onPress={() => detail.performAction(action)}
    />
  ));

  return (
    <>
      <ScrollScreen
        header={
          <StackHeader
            title={detail.upload.fileName}
            subtitle={detail.subtitle}
            maxTitleLines={1}
          />
        }
        footer={<ButtonRow>{buttons}</ButtonRow>}
      >
        {detail.completedAtText === null ? (
          <UploadProgressDetails detail={detail} />
        ) : (
          <UploadCompletion completedAtText={detail.completedAtText} />
        )}
      </ScrollScreen>
      <CancelUploadDialog {...detail.cancelConfirmation} />
    </>
  );
}
