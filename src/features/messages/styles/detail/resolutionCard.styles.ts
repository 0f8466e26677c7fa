import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius }) => ({
  card: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.successSoft,
  },
  texts: { flex: 1, gap: 2 },
  note: { marginTop: spacing.xs },
}));
