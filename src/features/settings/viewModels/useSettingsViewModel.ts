import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { selectCurrentUser } from "@/features/auth/state";
import {
  type DisplaySettings,
  displaySettingsChanged,
  selectIsWifiOnly,
  selectLocaleSetting,
  selectThemeSetting,
  wifiOnlyChanged,
} from "@/features/settings/state";
import { selectSites } from "@/features/sites/state";
import { type LegalLinks, useLegalLinks } from "@/hooks/useLegalLinks";
import { useServices } from "@/hooks/useServices";
import type { User } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

import { type PushPreferences, usePushPreferences } from "./usePushPreferences";

type SettingsOverlay = "language" | "appearance" | "signOut" | "deleteAccount";

interface SettingsViewModel extends DisplaySettings {
  user: User | null;
  siteNames: string[];
  push: PushPreferences;
  isWifiOnly: boolean;
  appVersion: string;
  legalLinks: LegalLinks;
  visibleOverlay: SettingsOverlay | null;
  openOverlay: (overlay: SettingsOverlay) => void;
  closeOverlay: () => void;
  changeDisplaySettings: (changes: Partial<DisplaySettings>) => void;
  changeWifiOnly: (isWifiOnly: boolean) => void;
  openAccount: () => void;
  openNotificationSettings: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [visibleOverlay, setVisibleOverlay] = useState<SettingsOverlay | null>(null);

  return {
    user: useAppSelector(selectCurrentUser),
    siteNames: useAppSelector(selectSites).map(({ name }) => name),
    push: usePushPreferences(),
    locale: useAppSelector(selectLocaleSetting),
    theme: useAppSelector(selectThemeSetting),
    isWifiOnly: useAppSelector(selectIsWifiOnly),
    appVersion: useServices().appVersion,
    legalLinks: useLegalLinks(),
    visibleOverlay,
    openOverlay: setVisibleOverlay,
    closeOverlay: () => setVisibleOverlay(null),
    changeDisplaySettings(changes) {
      dispatch(displaySettingsChanged(changes));
      setVisibleOverlay(null);
    },
    changeWifiOnly: (isWifiOnly) => dispatch(wifiOnlyChanged(isWifiOnly)),
    openAccount: () => navigation.navigate("Account"),
    openNotificationSettings: () => navigation.navigate("NotificationSettings"),
  };
}
