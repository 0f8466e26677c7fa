import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { useMessageActionsViewModel } from "@/features/messages/viewModels/useMessageActionsViewModel";
import type { Message } from "@/services/api/schema";

import { ResolutionSheet } from "./ResolutionSheet";

export function MessageActions({ message }: { message: Message }): ReactElement {
  const viewModel = useMessageActionsViewModel(message.id);
  const { t } = useTranslation("detail");
  const { webUrl, resolvable, resolution } = message;

  return (
    <>
      {webUrl !== null && (
        <Button
          variant={resolvable ? "secondary" : "primary"}
          icon="open-in-new"
          label={t("actions.openOnWebsite")}
          onPress={() => viewModel.openWebPage(webUrl)}
        />
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="email-mark-as-unread"
          label={t("actions.markUnread")}
          onPress={viewModel.markUnread}
        />
        {resolvable && resolution === null && (
          <Button
            icon="check"
            label={t("actions.markHandled")}
            onPress={() => viewModel.resolutionForm.setIsVisible(true)}
          />
        )}
        {resolution !== null && (
          <Button
            variant="secondary"
            icon="restore"
            label={t("actions.reopen")}
            onPress={viewModel.reopenAlert}
          />
        )}
      </ButtonRow>
      <ResolutionSheet siteName={message.siteName} form={viewModel.resolutionForm} />
    </>
  );
}
