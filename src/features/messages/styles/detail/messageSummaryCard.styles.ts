import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingVertical: 14 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
}));
