import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  section: { gap: spacing.sm },
}));
