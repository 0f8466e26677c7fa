import { useTranslation } from "react-i18next";

import { selectIsOnline } from "@/features/connectivity/state";
import {
  loadPreferences,
  selectPreferences,
  selectPreferencesStatus,
  setEventTypeEnabled,
  setPushEnabled,
} from "@/features/push/state";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useServices } from "@/hooks/useServices";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import type { EventType, Preferences } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export interface PushPreferences {
  /** Null until the first successful load. */
  preferences: Preferences | null;
  enabledTypes: EventType[];
  isLoading: boolean;
  retryLoad: () => void;
  changePushEnabled: (enabled: boolean) => void;
  changeTypeEnabled: (type: EventType, enabled: boolean) => void;
}

/** The account's push preferences. A change that cannot be saved reverts and shows a toast. */
export function usePushPreferences(): PushPreferences {
  const dispatch = useAppDispatch();
  const { t } = useTranslation("settings");
  const { crashReporter } = useServices();
  const showErrorToast = useErrorToast();
  const preferences = useAppSelector(selectPreferences);
  const status = useAppSelector(selectPreferencesStatus);
  const isOnline = useAppSelector(selectIsOnline);

  function showSaveError(error: unknown): void {
    showErrorToast(error, t("saveFailed"));
  }

  return {
    preferences,
    enabledTypes: preferences?.types.filter(({ enabled }) => enabled).map(({ type }) => type) ?? [],
    isLoading: status === "loading" && isOnline,
    retryLoad() {
      dispatch(loadPreferences()).catch((error: unknown) =>
        reportUnexpectedError(crashReporter, error),
      );
    },
    changePushEnabled(enabled) {
      dispatch(setPushEnabled(enabled)).catch(showSaveError);
    },
    changeTypeEnabled(type, enabled) {
      dispatch(setEventTypeEnabled({ type, enabled })).catch(showSaveError);
    },
  };
}
