import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import type { IconName } from "@/components/Icon";

import {
  type ImportErrorReason,
  useImportErrorViewModel,
} from "../viewModels/useImportErrorViewModel";

const ICONS: Record<ImportErrorReason, IconName> = {
  permissionDenied: "image-lock-outline",
  diskFull: "database-alert-outline",
  unreadable: "file-alert-outline",
  notVideo: "movie-off-outline",
  empty: "file-alert-outline",
  tooLarge: "movie-remove-outline",
  tooLong: "timer-alert-outline",
};

/** Explains why a picked or shared file created no upload. */
export function ImportErrorDialog(): ReactElement | null {
  const { t } = useTranslation(["uploads", "common"]);
  const { error, isVisible, close, handleClosed, openSettings } = useImportErrorViewModel();
  if (error === null) {
    return null;
  }

  const { reason, fileName } = error;
  return (
    <Dialog
      icon={ICONS[reason]}
      tone="warning"
      title={t(`importError.${reason}.title`)}
      message={t(`importError.${reason}.message`, { fileName })}
      isVisible={isVisible}
      onClose={close}
      onClosed={handleClosed}
    >
      {reason === "permissionDenied" ? (
        <>
          <Button label={t("common:openSettings")} onPress={openSettings} />
          <Button variant="secondary" label={t("action.notNow")} onPress={close} />
        </>
      ) : (
        <Button label={t("action.ok")} onPress={close} />
      )}
    </Dialog>
  );
}
