import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius, size }) => ({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    marginTop: -spacing.sm,
  },
  version: { paddingHorizontal: spacing.xs },
  separator: { width: 2, height: 2, borderRadius: radius.full, backgroundColor: colors.textMuted },
  link: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: "center",
    justifyContent: "center",
  },
}));
