import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FormCard } from "@/components/FormCard";
import { ScrollScreen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { useForgotPasswordViewModel } from "@/features/auth/viewModels/useForgotPasswordViewModel";
import type { ScreenProps } from "@/navigation/types";

import { EmailField } from "./EmailField";
import { FormErrorBanner } from "./FormErrorBanner";

export function ForgotPasswordScreen({ route }: ScreenProps<"ForgotPassword">): ReactElement {
  const { t } = useTranslation("auth", { keyPrefix: "forgotPassword" });
  const { form, submittedEmail, returnToForm, returnToSignIn } = useForgotPasswordViewModel(
    route.params?.email,
  );
  const header = <StackHeader title={t("title")} subtitle={t("subtitle")} />;

  if (submittedEmail !== null) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="email-check-outline"
          title={t("sent.title")}
          message={t("sent.text", { email: submittedEmail })}
          action={{ label: t("backToSignIn"), onPress: returnToSignIn }}
        />
        <TextButton label={t("useAnotherAddress")} onPress={returnToForm} />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen header={header}>
      <FormCard>
        <Text color="textMuted">{t("instructions")}</Text>
        {form.formError && <FormErrorBanner {...form.formError} />}
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={form.submitForm}
        />
        <Button label={t("submit")} isBusy={form.isSubmitting} onPress={form.submitForm} />
      </FormCard>
    </ScrollScreen>
  );
}
