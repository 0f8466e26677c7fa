import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing }) => ({
  shareHint: { paddingHorizontal: spacing.xs },
}));
