import { useNavigation } from "@react-navigation/native";

import { selectSessionEndReason, type SessionEndReason, signIn } from "@/features/auth/state";
import type { SignInRequest } from "@/services/api/authApi";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { type AuthForm, useAuthForm } from "./useAuthForm";

interface SignInViewModel {
  form: AuthForm<SignInRequest>;
  sessionEndReason: SessionEndReason | null;
  openForgotPassword: () => void;
  openSignUp: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sessionEndReason = useAppSelector(selectSessionEndReason);
  const form = useAuthForm<SignInRequest>({ email: "", password: "" }, ({ email, password }) =>
    dispatch(signIn({ email: email.trim(), password })),
  );

  return {
    form,
    sessionEndReason,
    openForgotPassword: () =>
      navigation.navigate("ForgotPassword", { email: form.getValues().email }),
    openSignUp: () => navigation.navigate("SignUp"),
  };
}
