import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import type { MarkAllRead } from "@/features/messages/viewModels/inbox/useMarkAllRead";

export function MarkAllReadDialog({ markAllRead }: { markAllRead: MarkAllRead }): ReactElement {
  const { t } = useTranslation(["inbox", "common"]);
  const { isDialogVisible, unreadCount, closeDialog, confirmDialog } = markAllRead;

  return (
    <Dialog
      isVisible={isDialogVisible}
      icon="check-all"
      title={t("markAllRead.title")}
      message={
        unreadCount === null
          ? t("markAllRead.messageWithoutCount")
          : t("markAllRead.message", { count: unreadCount })
      }
      onClose={closeDialog}
    >
      <Button
        label={t("markAllRead.confirm")}
        onPress={confirmDialog}
        testID="confirm-mark-all-read"
      />
      <Button label={t("common:cancel")} variant="secondary" onPress={closeDialog} />
    </Dialog>
  );
}
