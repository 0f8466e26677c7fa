import type { ReactElement } from "react";
import { View } from "react-native";

import { defineStyles, type Tone, useStyles, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { LiveRegion } from "./LiveRegion";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

interface BannerProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

export function Banner({ icon, tone, title, message, action }: BannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isUrgent = tone === "critical" || tone === "warning";

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={icon} size={22} color={tone} />
      <View style={styles.content}>
        <LiveRegion announcement={isUrgent ? title : undefined} style={styles.texts}>
          <Text variant="captionStrong">{title}</Text>
          {message !== undefined && <Text variant="caption">{message}</Text>}
        </LiveRegion>
        {action && <TextButton {...action} color={tone} style={styles.action} />}
      </View>
    </View>
  );
}

const createStyles = defineStyles(({ spacing, radius }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  // The action wraps below the texts when it would leave them less than their flexBasis.
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  action: { maxWidth: "100%", marginVertical: -spacing.sm },
}));
