import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  card: { padding: 0 },
  content: { gap: 10, padding: 14 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  badgeLine: { width: "100%", alignItems: "flex-start" },
  footer: { flexDirection: "row", gap: spacing.md },
  flexibleText: { flex: 1 },
}));
