/** Translates a rejected sign-in, sign-up or reset request for the form that sent it. */
import type { TFunction } from "i18next";

import { MIN_PASSWORD_LENGTH } from "@/features/auth/state";
import { ApiError } from "@/services/api/ApiError";

const FIELD_ERRORS = [
  { code: "email_in_use", fieldName: "email", key: "emailInUse" },
  { code: "password_too_short", fieldName: "password", key: "passwordTooShort" },
  { code: "password_too_common", fieldName: "password", key: "passwordTooCommon" },
  { code: "password_entirely_numeric", fieldName: "password", key: "passwordNumeric" },
  { code: "password_too_similar", fieldName: "password", key: "passwordTooSimilar" },
] as const;

const DEFAULT_RETRY_AFTER_SEC = 60;

export type FormErrorKind = "invalidCredentials" | "offline" | "timeout" | "throttled" | "unknown";

export interface FormError {
  kind: FormErrorKind;
  title: string;
  message: string;
}

interface FieldError {
  fieldName: string;
  message: string;
}

/** Returns null when `error` concerns the request as a whole. */
export function getFieldError(error: unknown, t: TFunction<"auth">): FieldError | null {
  if (!(error instanceof ApiError)) {
    return null;
  }
  const knownError = FIELD_ERRORS.find(({ code }) => code === error.code);
  if (knownError) {
    const message = t(`validation.${knownError.key}`, { minLength: MIN_PASSWORD_LENGTH });
    return { fieldName: knownError.fieldName, message };
  }
  return error.attr === null
    ? null
    : { fieldName: error.attr, message: t("validation.notAccepted") };
}

function getFormErrorKind(error: ApiError): FormErrorKind {
  if (error.kind !== "response") {
    return error.kind === "timeout" ? "timeout" : "offline";
  }
  if (error.code === "invalid_credentials") {
    return "invalidCredentials";
  }
  return error.status === 429 ? "throttled" : "unknown";
}

export function getFormError(error: unknown, t: TFunction<"auth">): FormError {
  const apiError = error instanceof ApiError ? error : null;
  const kind = apiError ? getFormErrorKind(apiError) : "unknown";
  const minutes = Math.ceil((apiError?.retryAfterSec ?? DEFAULT_RETRY_AFTER_SEC) / 60);
  return {
    kind,
    title: t(`failures.${kind}.title`),
    message: t(`failures.${kind}.text`, { minutes }),
  };
}
