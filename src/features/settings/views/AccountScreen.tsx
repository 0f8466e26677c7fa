import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { FormCard } from "@/components/FormCard";
import { FormTextField } from "@/components/FormTextField";
import { ScrollScreen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { validateName } from "@/features/auth/state";
import { useAccountViewModel } from "@/features/settings/viewModels/useAccountViewModel";

import { AccountDetails } from "./AccountDetails";

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(["settings", "auth"]);
  const viewModel = useAccountViewModel();

  return (
    <>
      <ScrollScreen
        header={<StackHeader title={t("account.title")} subtitle={t("account.subtitle")} />}
      >
        <FormCard>
          <FormTextField
            control={viewModel.control}
            name="name"
            validate={validateName}
            label={t("auth:fields.name")}
            hint={t("account.nameHint")}
            icon="account-outline"
            readOnly={viewModel.isSaving}
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="name"
            returnKeyType="done"
            onSubmitEditing={viewModel.submitName}
          />
          <Button
            label={t("account.save")}
            isDisabled={!viewModel.hasUnsavedName}
            isBusy={viewModel.isSaving}
            onPress={viewModel.submitName}
          />
        </FormCard>
        {viewModel.user && <AccountDetails user={viewModel.user} sites={viewModel.sites} />}
      </ScrollScreen>
      <Dialog
        isVisible={viewModel.isDiscardDialogVisible}
        onClose={viewModel.closeDiscardDialog}
        icon="pencil-off-outline"
        title={t("account.discard.title")}
        message={t("account.discard.text")}
      >
        <Button label={t("account.discard.cancel")} onPress={viewModel.closeDiscardDialog} />
        <Button
          label={t("account.discard.confirm")}
          variant="destructive"
          onPress={viewModel.discardName}
        />
      </Dialog>
    </>
  );
}
