import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, radius }) => ({
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: "100%", borderRadius: radius.full },
}));
