import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { createStyles } from "@/features/messages/styles/inbox/markAllReadButton.styles";
import type { MarkAllRead } from "@/features/messages/viewModels/inbox/useMarkAllRead";
import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import { useStyles, useTheme } from "@/theme";

export function MarkAllReadButton({ markAllRead }: { markAllRead: MarkAllRead }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation("inbox");
  const isCompact = useIsCompactLayout();
  const { isAvailable, isCounting, openDialog } = markAllRead;

  return (
    <Touchable
      aria-label={t("markAllRead.button")}
      aria-busy={isCounting}
      disabled={!isAvailable || isCounting}
      onPress={openDialog}
      style={[styles.button, !isAvailable && styles.disabled]}
    >
      {isCounting ? (
        <ActivityIndicator aria-hidden color={colors.onHeader} />
      ) : (
        <Icon name="check-all" color="onHeader" />
      )}
      {!isCompact && (
        <Text variant="captionStrong" color="onHeader">
          {t("markAllRead.button")}
        </Text>
      )}
    </Touchable>
  );
}
