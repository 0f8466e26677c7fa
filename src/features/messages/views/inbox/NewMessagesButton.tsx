import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { createStyles } from "@/features/messages/styles/inbox/newMessagesButton.styles";
import { useStyles, useTheme } from "@/theme";

interface NewMessagesButtonProps {
  messageCount: number;
  onPress: () => void;
}

export function NewMessagesButton({ messageCount, onPress }: NewMessagesButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { durationMs } = useTheme();
  const { t } = useTranslation("inbox");
  const label = t("list.newMessages", { count: messageCount });

  // The list withholds these messages, and aria-live has no effect on iOS.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <Animated.View entering={FadeIn.duration(durationMs.short)} style={styles.container}>
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={styles.button}
        testID="new-messages-button"
      >
        <Icon name="arrow-up" size={18} color="onPrimary" />
        <Text variant="rowTitle" color="onPrimary" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </Animated.View>
  );
}
