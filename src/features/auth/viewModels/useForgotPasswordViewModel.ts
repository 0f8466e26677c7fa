import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useServices } from "@/hooks/useServices";

import { type AuthForm, useAuthForm } from "./useAuthForm";

interface ForgotPasswordValues {
  email: string;
}

interface ForgotPasswordViewModel {
  form: AuthForm<ForgotPasswordValues>;
  /** The address of the request that the server accepted; null while the form is shown. */
  submittedEmail: string | null;
  returnToForm: () => void;
  returnToSignIn: () => void;
}

export function useForgotPasswordViewModel(initialEmail = ""): ForgotPasswordViewModel {
  const { api } = useServices();
  const navigation = useNavigation();
  const [submittedEmail, setSubmittedEmail] = useState<string | null>(null);
  const form = useAuthForm<ForgotPasswordValues>({ email: initialEmail }, async (values) => {
    const email = values.email.trim();
    await api.auth.requestPasswordReset(email);
    setSubmittedEmail(email);
  });

  return {
    form,
    submittedEmail,
    returnToForm: () => setSubmittedEmail(null),
    returnToSignIn: navigation.goBack,
  };
}
