import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import { defineStyles, useStyles } from "@/theme";

import { Button, type ButtonProps } from "./Button";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

const MIN_WINDOW_HEIGHT_FOR_ICON = 480;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

/** Fills its parent when there is nothing to show, or when loading failed. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const isIconVisible = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <View style={styles.container}>
      {isIconVisible && (
        <View style={styles.ring}>
          <IconCircle icon={icon} size={isCompact ? 48 : 96} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing, radius }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xl,
  },
  ring: {
    marginBottom: spacing.sm,
    padding: 14,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
