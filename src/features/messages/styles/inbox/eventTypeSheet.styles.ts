import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  group: { gap: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingVertical: spacing.xs },
}));
