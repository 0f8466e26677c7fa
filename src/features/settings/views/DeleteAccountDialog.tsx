import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import type { OverlayProps } from "@/components/Overlay";
import { useDeleteAccountViewModel } from "@/features/settings/viewModels/useDeleteAccountViewModel";

export function DeleteAccountDialog({ isVisible, onClose }: OverlayProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { isBusy, errorMessage, confirmDeletion, cancelDeletion } =
    useDeleteAccountViewModel(onClose);

  return (
    <Dialog
      isVisible={isVisible}
      onClose={cancelDeletion}
      icon="trash-can-outline"
      tone="critical"
      title={t("deleteAccount.title")}
      message={t("deleteAccount.text")}
    >
      {errorMessage !== null && (
        <Banner
          icon="alert-circle"
          tone="critical"
          title={t("deleteAccount.failed")}
          message={errorMessage}
        />
      )}
      <Button
        label={t("deleteAccount.action")}
        variant="destructive"
        isBusy={isBusy}
        onPress={confirmDeletion}
        testID="delete-account-confirm"
      />
      <Button
        label={t("common:cancel")}
        variant="secondary"
        isDisabled={isBusy}
        onPress={cancelDeletion}
      />
    </Dialog>
  );
}
