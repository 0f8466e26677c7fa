import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormTextField, type FormTextFieldProps } from "@/components/FormTextField";

export function PasswordField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, "label" | "icon">,
): ReactElement {
  const { t } = useTranslation("auth");

  return (
    <FormTextField
      label={t("fields.password")}
      icon="lock-outline"
      isPassword
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
