import type { ReactElement } from "react";
import { View } from "react-native";

import { defineStyles, type Tone, useStyles, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";

const ICON_TO_CIRCLE_RATIO = 0.56;

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = "primary", size = 32 }: IconCircleProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon} size={Math.round(size * ICON_TO_CIRCLE_RATIO)} color={tone} />
    </View>
  );
}

const createStyles = defineStyles(({ radius }) => ({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
}));
