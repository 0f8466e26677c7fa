import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { FormCard } from "@/components/FormCard";
import { Text } from "@/components/Text";
import { TextButton } from "@/components/TextButton";
import { validateCurrentPassword } from "@/features/auth/state";
import { createStyles } from "@/features/auth/styles/signInScreen.styles";
import { useSignInViewModel } from "@/features/auth/viewModels/useSignInViewModel";
import { useStyles } from "@/theme";

import { BrandLayout } from "./BrandLayout";
import { EmailField } from "./EmailField";
import { FormErrorBanner } from "./FormErrorBanner";
import { PasswordField } from "./PasswordField";
import { SessionEndBanner } from "./SessionEndBanner";

export function SignInScreen(): ReactElement {
  const { t } = useTranslation("auth");
  const styles = useStyles(createStyles);
  const { form, sessionEndReason, openForgotPassword, openSignUp } = useSignInViewModel();

  return (
    <BrandLayout>
      <FormCard>
        <Text role="heading" variant="heading">
          {t("signIn.title")}
        </Text>
        {form.formError ? (
          <FormErrorBanner {...form.formError} />
        ) : (
          <SessionEndBanner reason={sessionEndReason} />
        )}
        <EmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.focusField("password")}
          testID="sign-in-email"
        />
        <PasswordField
          control={form.control}
          name="password"
          validate={validateCurrentPassword}

          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
          testID="sign-in-password"
        />
        <TextButton
          label={t("signIn.forgotPassword")}
          onPress={openForgotPassword}
          style={styles.forgotPassword}
        />
        <Button
          label={t("signIn.submit")}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
          testID="sign-in-submit"
        />
      </FormCard>
      <View style={styles.signUpPrompt}>
        <Text color="textMuted" align="center" style={styles.signUpText}>
          {t("signIn.signUpPrompt")}
        </Text>
        <TextButton label={t("signIn.signUpLink")} onPress={openSignUp} />
      </View>
    </BrandLayout>
  );
}
