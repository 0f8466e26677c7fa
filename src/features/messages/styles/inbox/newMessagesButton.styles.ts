import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius, size, shadows }) => ({
  container: { position: "absolute", top: spacing.sm, maxWidth: "90%", alignSelf: "center" },
  button: {
    minHeight: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
  label: { flexShrink: 1 },
}));
