import type { RootState } from "@/store/types";

import { selectPreferences } from "./preferencesSlice";
import { selectPushPermission, selectRegistrationStatus } from "./pushSlice";

/** Whether this phone shows no pushes. False while the prompt that follows sign-in is unanswered. */
export function selectIsPushUnavailable(state: RootState): boolean {
  const permission = selectPushPermission(state);
  const registrationStatus = selectRegistrationStatus(state);
  const wasPromptDismissed = permission === "undetermined" && registrationStatus === "registered";
  return (
    permission === "denied" ||
    wasPromptDismissed ||
    registrationStatus === "failed" ||
    selectPreferences(state)?.pushEnabled === false
  );
}
