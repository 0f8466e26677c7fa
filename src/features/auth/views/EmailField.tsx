import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "@/components/FormTextField";
import { validateEmail } from "@/features/auth/state";

type EmailFieldProps<Values extends FieldValues> = Omit<
  FormTextFieldProps<Values>,
  "label" | "icon" | "validate"
>;

export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation("auth");
  return (
    <FormTextField
      label={t("fields.email")}
      icon="email-outline"
      validate={validateEmail}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS saves and fills a password only together with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
