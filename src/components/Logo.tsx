import type { ReactElement } from "react";
import { Circle, Path, Svg } from "react-native-svg";

import { useTheme } from "@/theme";

const VIEWFINDER_PATH =
  "M12 32V22a10 10 0 0 1 10-10h10M84 64v10a10 10 0 0 1-10 10H64M32 84H22a10 10 0 0 1-10-10V64";

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96" fill="none">
      <Path d={VIEWFINDER_PATH} stroke={colors.onHeader} strokeWidth={7} strokeLinecap="round" />
      <Circle cx={48} cy={48} r={19} stroke={colors.onHeader} strokeWidth={7} />
      <Circle cx={48} cy={48} r={7} fill={colors.onHeader} />
      <Circle cx={77} cy={19} r={10.5} fill={colors.logoAccent} />
    </Svg>
  );
}
