import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  card: { alignItems: "center", gap: spacing.sm, paddingVertical: spacing.xl },
  icon: { marginVertical: 2 },
}));
