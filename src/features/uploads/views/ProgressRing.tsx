import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Circle, Svg } from "react-native-svg";

import { Text } from "@/components/Text";
import { type Tone, useStyles, useTheme } from "@/theme";

import { createStyles, RING_DIAMETER } from "../styles/progressRing.styles";

const STROKE_WIDTH = 14;
const RADIUS = (RING_DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: RING_DIAMETER / 2,
  cy: RING_DIAMETER / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

interface ProgressRingProps {
  percent: number;
  label: string;
  tone: Tone;
}

export function ProgressRing({ percent, label, tone }: ProgressRingProps): ReactElement {
  const { t } = useTranslation("uploads");
  const styles = useStyles(createStyles);
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("detail.progress")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <View style={styles.ring}>
        <Svg width={RING_DIAMETER} height={RING_DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={colors.surfaceMuted} />
          {percent > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={colors[tone]}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text variant="display" maxFontSizeMultiplier={1.1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
