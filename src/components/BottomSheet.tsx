import { type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles, useStyles, useTheme } from "@/theme";

import { Overlay, type OverlayProps } from "./Overlay";
import { Text } from "./Text";

const SLIDE_DISTANCE = 120;

interface BottomSheetProps extends OverlayProps {
  title: string;
  /** Shown beside the title. */
  action?: ReactNode;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

export function BottomSheet({
  title,
  action,
  children,
  footer,
  ...overlayProps
}: BottomSheetProps): ReactElement {
  const styles = useStyles(createStyles);
  const { spacing, durationMs } = useTheme();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  const { isVisible } = overlayProps;

  useEffect(() => {
    translateY.set(withTiming(isVisible ? 0 : SLIDE_DISTANCE, { duration: durationMs.medium }));
  }, [durationMs.medium, isVisible, translateY]);

  const insetStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom + spacing.xs, spacing.lg),
  };

  return (
    <Overlay title={title} position="bottom" {...overlayProps}>
      <Animated.View style={[styles.sheet, insetStyle, slideStyle]}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}

const createStyles = defineStyles(({ colors, spacing, radius, size }) => ({
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  titleRow: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 20,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
