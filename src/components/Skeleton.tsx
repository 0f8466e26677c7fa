import { type ReactElement, useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useTheme } from "@/theme";

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

/** A pulsing block that stands in for content while it loads. */
export function Skeleton({ width = "100%", height, borderRadius }: SkeletonProps): ReactElement {
  const { colors, radius } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  const blockStyle = {
    width,
    height,
    borderRadius: borderRadius ?? radius.thumbnail,
    backgroundColor: colors.surfaceMuted,
  };
  return <Animated.View style={[blockStyle, pulseStyle]} />;
}
