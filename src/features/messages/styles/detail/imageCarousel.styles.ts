import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius }) => ({
  container: { gap: spacing.sm },
  frame: { overflow: "hidden", borderRadius: radius.card, backgroundColor: colors.surfaceMuted },
}));
