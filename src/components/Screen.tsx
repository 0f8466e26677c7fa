import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactElement, type ReactNode, useContext } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles, useStyles, useTheme } from "@/theme";

/** The background of a screen that lays out its own list or scroll view. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={styles.screen}>{children}</View>;
}

interface ScrollScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Actions that stay visible below the scrolling content. */
  footer?: ReactNode;
}

/** A screen whose content scrolls and stays clear of the keyboard and the home indicator. */
export function ScrollScreen({ header, children, footer }: ScrollScreenProps): ReactElement {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomPadding = {
    paddingBottom: Math.max(isAboveTabBar ? 0 : insets.bottom + spacing.xs, spacing.lg),
  };

  return (
    // Edge-to-edge Android windows do not resize for the keyboard, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const createStyles = defineStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
