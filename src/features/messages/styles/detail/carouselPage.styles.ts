import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing }) => ({
  page: { alignItems: "center", justifyContent: "center" },
  failure: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.imageScrim,
  },
  enlargeIcon: {
    position: "absolute",
    right: 10,
    bottom: 10,
    padding: 6,
    borderRadius: spacing.sm,
    backgroundColor: colors.imageScrim,
  },
}));
