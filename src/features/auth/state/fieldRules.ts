/** Field validators. Each returns the error text, or undefined; the server validates again. */
import { i18n } from "@/locales/i18n";

export const MIN_PASSWORD_LENGTH = 8;
const MAX_NAME_LENGTH = 150;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** Counts code points, as the server does. */
function countCharacters(text: string): number {
  return [...text].length;
}

export function validateName(name: string): string | undefined {
  if (name.trim() === "") {
    return i18n.t("auth:validation.nameRequired");
  }
  if (countCharacters(name.trim()) > MAX_NAME_LENGTH) {
    return i18n.t("auth:validation.tooLong", { maxLength: MAX_NAME_LENGTH });
  }
  return undefined;
}

export function validateEmail(email: string): string | undefined {
  if (email.trim() === "") {
    return i18n.t("auth:validation.emailRequired");
  }
  return EMAIL_PATTERN.test(email.trim()) ? undefined : i18n.t("auth:validation.emailInvalid");
}

export function validateCurrentPassword(password: string): string | undefined {
  return password === "" ? i18n.t("auth:validation.passwordRequired") : undefined;
}

export function validateNewPassword(password: string): string | undefined {
  if (countCharacters(password) < MIN_PASSWORD_LENGTH) {
    return i18n.t("auth:validation.passwordTooShort", { minLength: MIN_PASSWORD_LENGTH });
  }
  return undefined;
}
