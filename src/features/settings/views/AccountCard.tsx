import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { createStyles } from "@/features/settings/styles/accountCard.styles";
import { getInitials } from "@/features/settings/viewModels/getInitials";
import type { User } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface AccountCardProps {
  user: User;
  onPress: () => void;
}

export function AccountCard({ user: { name, email }, onPress }: AccountCardProps): ReactElement {
  const { t } = useTranslation("settings");
  const styles = useStyles(createStyles);

  return (
    <Touchable aria-label={t("account.openLabel", { name, email })} onPress={onPress}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.avatar}>
          <Text variant="rowTitle" color="primary" maxFontSizeMultiplier={1}>
            {getInitials(name)}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textMuted">
            {email}
          </Text>
        </View>
        <Icon name="chevron-right" color="textMuted" />
      </Card>
    </Touchable>
  );
}
