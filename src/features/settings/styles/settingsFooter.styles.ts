import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius, size }) => ({
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: 6,
    marginTop: -spacing.sm,
  },
  separator: { width: 2, height: 2, borderRadius: radius.full, backgroundColor: colors.textMuted },
  link: {
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
}));
