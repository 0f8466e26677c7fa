import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useServices } from "@/hooks/useServices";
import { defineStyles, useStyles, useTheme } from "@/theme";

import { ListRow, type ListRowProps } from "./ListRow";

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "isDisabled"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is one switch, so that its whole width is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const duration = useTheme().durationMs.short;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration }) }],
  }));

  function toggleSwitch(): void {
    haptics.playSelection();
    onChange(!isOn);
  }

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={toggleSwitch}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const createStyles = defineStyles(({ colors, radius }) => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.switchTrackOff,
  },
  trackOn: { backgroundColor: colors.switchTrackOn },
  thumb: { width: 26, height: 26, borderRadius: radius.full, backgroundColor: colors.switchThumb },
}));
