import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { createStyles } from "@/features/settings/styles/settingsFooter.styles";
import type { LegalLinks } from "@/hooks/useLegalLinks";
import { useStyles } from "@/theme";

interface SettingsFooterProps {
  appVersion: string;
  legalLinks: LegalLinks;
}

export function SettingsFooter({ appVersion, legalLinks }: SettingsFooterProps): ReactElement {
  const { t } = useTranslation("settings", { keyPrefix: "footer" });
  const styles = useStyles(createStyles);
  const links = [
    { label: t("terms"), onPress: legalLinks.openTerms },
    { label: t("privacy"), onPress: legalLinks.openPrivacy },
  ];

  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textMuted" style={styles.version}>
        {t("version", { version: appVersion })}
      </Text>
      {links.map(({ label, onPress }) => (
        <Fragment key={label}>
          <View style={styles.separator} />
          <Touchable role="link" onPress={onPress} style={styles.link}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}
