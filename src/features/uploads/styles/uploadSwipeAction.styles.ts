import { defineStyles } from "@/theme";

export const SWIPE_ACTION_WIDTH = 92;

export const createStyles = defineStyles(({ colors, spacing, radius }) => ({
  background: {
    flex: 1,
    alignItems: "flex-end",
    // Without the margin, red would fringe the anti-aliased corners of the closed row.
    margin: 1,
    borderRadius: radius.card,
    backgroundColor: colors.critical,
  },
  button: {
    flex: 1,
    width: SWIPE_ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
}));
