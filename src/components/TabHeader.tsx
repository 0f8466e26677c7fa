import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles, useStyles } from "@/theme";

import { HeaderGradient } from "./HeaderGradient";
import { Text } from "./Text";

interface TabHeaderProps {
  title: string;
  subtitle?: string | ReactElement;
  action?: ReactNode;
  /** Shown inside the gradient, below the title. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, action, children }: TabHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <HeaderGradient style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
          {typeof subtitle === "string" ? (
            <Text variant="caption" color="onHeaderMuted">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {action}
      </View>
      {children}
    </HeaderGradient>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingTop: spacing.sm },
  titles: { flex: 1, paddingLeft: spacing.xs },
}));
