import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing }) => ({
  bar: { position: "absolute", bottom: 0, left: 0, right: 0, backgroundColor: colors.viewerScrim },
  content: { gap: 10, paddingHorizontal: spacing.lg, paddingVertical: 10 },
}));
