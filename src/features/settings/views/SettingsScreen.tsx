import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { ScrollScreen } from "@/components/Screen";
import { SwitchRow } from "@/components/SwitchRow";
import { TabHeader } from "@/components/TabHeader";
import { useSettingsViewModel } from "@/features/settings/viewModels/useSettingsViewModel";

import { AccountCard } from "./AccountCard";
import { AppearanceSheet } from "./AppearanceSheet";
import { DeleteAccountDialog } from "./DeleteAccountDialog";
import { LanguageSheet } from "./LanguageSheet";
import { NotificationsSection } from "./NotificationsSection";
import { PermissionBanner } from "./PermissionBanner";
import { SettingsFooter } from "./SettingsFooter";
import { SettingsSection } from "./SettingsSection";
import { SignOutDialog } from "./SignOutDialog";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const viewModel = useSettingsViewModel();
  const { user, siteNames, locale, theme, visibleOverlay, openOverlay, closeOverlay } = viewModel;
  const subtitle =
    siteNames.length > 1 ? t("siteCount", { siteCount: siteNames.length }) : siteNames[0];

  return (
    <>
      <ScrollScreen header={<TabHeader title={t("title")} subtitle={subtitle} />}>
        <PermissionBanner />
        {user && <AccountCard user={user} onPress={viewModel.openAccount} />}
        <NotificationsSection
          push={viewModel.push}
          onOpenDetails={viewModel.openNotificationSettings}
        />
        <SettingsSection title={t("sections.app")}>
          <ListRow
            icon="translate"
            title={t("language.title")}
            value={t(`language.${locale}`)}
            hasChevron
            onPress={() => openOverlay("language")}
          />
          <ListRow
            icon="theme-light-dark"
            title={t("appearance.title")}
            value={t(`appearance.${theme}`)}
            hasChevron
            onPress={() => openOverlay("appearance")}
          />
          <SwitchRow
            icon="wifi"
            title={t("wifiOnly")}
            isOn={viewModel.isWifiOnly}
            onChange={viewModel.changeWifiOnly}
          />
        </SettingsSection>
        <SettingsSection title={t("sections.account")}>
          <ListRow
            icon="logout"
            title={t("signOut.action")}
            onPress={() => openOverlay("signOut")}
          />
          <ListRow
            icon="trash-can-outline"
            tone="critical"
            title={t("deleteAccount.action")}
            onPress={() => openOverlay("deleteAccount")}
          />
        </SettingsSection>
        <SettingsFooter appVersion={viewModel.appVersion} legalLinks={viewModel.legalLinks} />
      </ScrollScreen>
      <LanguageSheet
        isVisible={visibleOverlay === "language"}
        selectedLocale={locale}
        onSelect={(newLocale) => viewModel.changeDisplaySettings({ locale: newLocale })}
        onClose={closeOverlay}
      />
      <AppearanceSheet
        isVisible={visibleOverlay === "appearance"}
        selectedTheme={theme}
        onSelect={(newTheme) => viewModel.changeDisplaySettings({ theme: newTheme })}
        onClose={closeOverlay}
      />
      <SignOutDialog isVisible={visibleOverlay === "signOut"} onClose={closeOverlay} />
      <DeleteAccountDialog isVisible={visibleOverlay === "deleteAccount"} onClose={closeOverlay} />
    </>
  );
}
