import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles, type Tone, useStyles } from "@/theme";

import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Overlay, type OverlayProps } from "./Overlay";
import { Text } from "./Text";

interface DialogProps extends OverlayProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons, main action first. */
  children: ReactNode;
}

export function Dialog({
  icon,
  tone,
  title,
  message,
  children,
  ...overlayProps
}: DialogProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Overlay title={title} position="center" {...overlayProps}>
      <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <View style={styles.icon}>
            <IconCircle icon={icon} tone={tone} size={72} />
          </View>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = defineStyles(({ colors, spacing, radius }) => ({
  dialog: {
    flexShrink: 1,
    alignSelf: "center",
    width: "86%",
    maxWidth: 400,
    overflow: "hidden",
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: 20, paddingTop: spacing.xl },
  icon: { alignItems: "center" },
  message: { marginBottom: spacing.xs },
}));
