import { useState } from "react";
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useServices } from "@/hooks/useServices";
import { ApiError } from "@/services/api/ApiError";

import { type FormError, getFieldError, getFormError } from "./submitErrors";

export interface AuthForm<Values extends FieldValues> {
  control: Control<Values>;
  formError: FormError | null;
  isSubmitting: boolean;
  getValues: () => Values;
  focusField: (fieldName: Path<Values>) => void;
  submitForm: () => void;
}

/** A form that shows a rejection of `sendValues` beside its field, or else as `formError`. */
export function useAuthForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  sendValues: (values: Values) => Promise<void>,
): AuthForm<Values> {
  const { t } = useTranslation("auth");
  const { crashReporter, haptics } = useServices();
  const form = useForm<Values>({ defaultValues, mode: "onTouched" });
  const { isSubmitting } = form.formState;
  const [formError, setFormError] = useState<FormError | null>(null);

  function isFieldName(name: string): name is Path<Values> {
    return name in form.getValues();
  }

  function showError(error: unknown): void {
    const fieldError = getFieldError(error, t);
    if (fieldError && isFieldName(fieldError.fieldName)) {
      form.setError(fieldError.fieldName, { message: fieldError.message }, { shouldFocus: true });
      return;
    }
    setFormError(getFormError(error, t));
  }

  async function submitValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    setFormError(null);
    try {
      await sendValues(values);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        crashReporter.recordError(error);
      }
      haptics.playWarning();
      showError(error);
    }
  }

  return {
    control: form.control,
    formError,
    isSubmitting,
    getValues: form.getValues,
    focusField: form.setFocus,
    submitForm() {
      // The keyboard's return key stays enabled while the button is busy.
      if (!isSubmitting) {
        void form.handleSubmit(submitValues)();
      }
    },
  };
}
