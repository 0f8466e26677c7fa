import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing, size }) => ({
  container: { gap: spacing.md },
  imageCard: { padding: spacing.sm },
  summaryCard: { gap: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  factRow: {
    height: size.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.lg,
  },
}));
