import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { defineStyles, type Tone, useStyles, useTheme } from "@/theme";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

const VISIBILITY_TIME_MS = 5000;

interface ToastCardProps {
  icon: IconName;
  tone: Tone;
  text1?: string;
  isVisible: boolean;
}

function ToastCard({ icon, tone, text1, isVisible }: ToastCardProps): ReactElement {
  const styles = useStyles(createStyles);

  useEffect(() => {
    if (isVisible && text1) {
      AccessibilityInfo.announceForAccessibility(text1);
    }
  }, [isVisible, text1]);

  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <IconCircle icon={icon} tone={tone} />
      <Text variant="bodyMedium" style={styles.text}>
        {text1}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  error: (toast) => <ToastCard {...toast} icon="alert-circle" tone="critical" />,
  success: (toast) => <ToastCard {...toast} icon="check" tone="success" />,
  info: (toast) => <ToastCard {...toast} icon="information" tone="primary" />,
};

/** Renders the toasts that ToastService shows. */
export function ToastHost(): ReactElement {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      visibilityTime={VISIBILITY_TIME_MS}
    />
  );
}

const createStyles = defineStyles(({ colors, spacing, radius, shadows }) => ({
  card: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  text: { flex: 1 },
}));
