import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { FormCard } from "@/components/FormCard";
import { FormTextField } from "@/components/FormTextField";
import { ScrollScreen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { MIN_PASSWORD_LENGTH, validateName, validateNewPassword } from "@/features/auth/state";
import { useSignUpViewModel } from "@/features/auth/viewModels/useSignUpViewModel";

import { ConsentField } from "./ConsentField";
import { EmailField } from "./EmailField";
import { FormErrorBanner } from "./FormErrorBanner";
import { PasswordField } from "./PasswordField";

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const { form, legalLinks } = useSignUpViewModel();

  return (
    <ScrollScreen
      header={<StackHeader title={t("signUp.title")} subtitle={t("signUp.subtitle")} />}
    >
      <FormCard>
        <FormTextField
          control={form.control}
          name="name"
          validate={validateName}
          label={t("fields.name")}
          icon="account-outline"
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="name"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField("email")}
        />
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField("password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          validate={validateNewPassword}

          hint={t("fields.passwordHint", { minLength: MIN_PASSWORD_LENGTH })}

          autoComplete="new-password"
          returnKeyType="done"
        />
        <ConsentField control={form.control} legalLinks={legalLinks} />
        {form.formError && <FormErrorBanner {...form.formError} />}
        <Button label={t("signUp.submit")} isBusy={form.isSubmitting} onPress={form.submitForm} />
      </FormCard>
      <Banner
        icon="cctv"
        tone="primary"
        title={t("signUp.invitation.title")}
        message={t("signUp.invitation.text")}
      />
    </ScrollScreen>
  );
}
