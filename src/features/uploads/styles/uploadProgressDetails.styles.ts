import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  progressCard: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl },
}));
