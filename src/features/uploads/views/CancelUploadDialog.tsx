import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";

import type { CancelConfirmation } from "../viewModels/useCancelConfirmation";

export function CancelUploadDialog({
  isVisible,
  fileName,
  close,
  confirm,
}: CancelConfirmation): ReactElement {
  const { t } = useTranslation("uploads");
  return (
    <Dialog
      icon="cloud-cancel-outline"
      tone="critical"
      title={t("cancelDialog.title")}
      message={t("cancelDialog.message", { fileName })}
      isVisible={isVisible}
      onClose={close}
    >
      <Button variant="destructive" label={t("cancelDialog.confirm")} onPress={confirm} />
      <Button variant="secondary" label={t("cancelDialog.keep")} onPress={close} />
    </Dialog>
  );
}
