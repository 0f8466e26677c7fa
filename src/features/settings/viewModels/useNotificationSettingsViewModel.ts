import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { selectIsOnline } from "@/features/connectivity/state";
import { selectActiveSnoozes, selectPushPermission, sendTestPush } from "@/features/push/state";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { type PushPreferences, usePushPreferences } from "./usePushPreferences";

interface NotificationSettingsViewModel {
  push: PushPreferences;
  isOnline: boolean;
  snoozeCount: number;
  isSendingTest: boolean;
  sendTestNotification: () => void;
  openSnoozedCameras: () => void;
}

export function useNotificationSettingsViewModel(): NotificationSettingsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation("settings", { keyPrefix: "testPush" });
  const { toast } = useServices();
  const showErrorToast = useErrorToast();
  const permission = useAppSelector(selectPushPermission);
  const [isSendingTest, setIsSendingTest] = useState(false);

  async function sendTestNotification(): Promise<void> {
    // The gateway accepts a push that the phone will not show, which would read as a success.
    if (permission !== "granted") {
      toast.showInfo(t("permissionNeeded"));
      return;
    }
    setIsSendingTest(true);
    try {
      const { delivered } = await dispatch(sendTestPush());
      if (delivered) {
        toast.showSuccess(t("sent"));
      } else {
        toast.showError(t("notDelivered"));
      }
    } catch (error) {
      showErrorToast(error, t("failed"));
    }
    setIsSendingTest(false);
  }

  return {
    push: usePushPreferences(),
    isOnline: useAppSelector(selectIsOnline),
    snoozeCount: useAppSelector(selectActiveSnoozes).length,
    isSendingTest,
    sendTestNotification: () => void sendTestNotification(),
    openSnoozedCameras: () => navigation.navigate("SnoozedCameras"),
  };
}
