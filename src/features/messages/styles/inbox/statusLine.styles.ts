import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius, size, typography }) => ({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  connection: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.headerInactive },
  liveDot: { backgroundColor: colors.headerSuccess },
  text: { flexShrink: 1 },
  pushNotice: {
    // A full touch target that occupies one line of text in the layout.
    minHeight: size.touchTarget,
    marginVertical: (typography.caption.lineHeight - size.touchTarget) / 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
}));
