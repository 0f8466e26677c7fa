import { signUp } from "@/features/auth/state";
import { type LegalLinks, useLegalLinks } from "@/hooks/useLegalLinks";
import type { SignUpRequest } from "@/services/api/authApi";
import { useAppDispatch } from "@/store/hooks";

import { type AuthForm, useAuthForm } from "./useAuthForm";

const DEFAULT_VALUES: SignUpRequest = { name: "", email: "", password: "", acceptedTerms: false };

interface SignUpViewModel {
  form: AuthForm<SignUpRequest>;
  legalLinks: LegalLinks;
}

export function useSignUpViewModel(): SignUpViewModel {
  const dispatch = useAppDispatch();
  const legalLinks = useLegalLinks();
  const form = useAuthForm<SignUpRequest>(DEFAULT_VALUES, (values) =>
    dispatch(signUp({ ...values, name: values.name.trim(), email: values.email.trim() })),
  );

  return { form, legalLinks };
}
