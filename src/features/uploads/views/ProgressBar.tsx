import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { type Tone, useStyles, useTheme } from "@/theme";

import { createStyles } from "../styles/progressBar.styles";

/** Decorative: the row that contains it announces the percentage. */
export function ProgressBar({ percent, tone }: { percent: number; tone: Tone }): ReactElement {
  const styles = useStyles(createStyles);
  const { colors, durationMs } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, { duration: durationMs.medium }),
  }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[tone] }, widthStyle]} />
    </View>
  );
}
