import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import type { OverlayProps } from "@/components/Overlay";
import { useSignOutViewModel } from "@/features/settings/viewModels/useSignOutViewModel";

export function SignOutDialog({ isVisible, onClose }: OverlayProps): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const {
    isOnline,
    isBusy,
    canCancel,
    unfinishedUploadCount,
    unsentChangeCount,
    confirmSignOut,
    cancelSignOut,
  } = useSignOutViewModel(onClose);
  const hasUnsentChanges = unsentChangeCount > 0;

  return (
    <Dialog
      isVisible={isVisible}
      onClose={cancelSignOut}
      icon="logout"
      title={t("signOut.title")}
      message={t(isOnline ? "signOut.text" : "signOut.offlineText")}
    >
      {unfinishedUploadCount > 0 && (
        <Banner
          icon="cloud-cancel-outline"
          tone="warning"
          title={t("signOut.uploads", { count: unfinishedUploadCount })}
        />
      )}
      {hasUnsentChanges && (
        <Banner
          icon="sync-alert"
          tone="warning"
          title={t("signOut.unsentChanges", { count: unsentChangeCount })}
        />
      )}
      <Button
        label={t(hasUnsentChanges ? "signOut.confirmAnyway" : "signOut.action")}
        variant={hasUnsentChanges ? "destructive" : "primary"}
        isBusy={isBusy}
        onPress={() => void confirmSignOut()}
        testID="sign-out-confirm"
      />
      <Button
        label={t("common:cancel")}
        variant="secondary"
        isDisabled={!canCancel}
        onPress={cancelSignOut}
      />
    </Dialog>
  );
}
