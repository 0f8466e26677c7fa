import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius, size }) => ({
  button: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    backgroundColor: colors.headerControl,
  },
  disabled: { opacity: 0.5 },
}));
