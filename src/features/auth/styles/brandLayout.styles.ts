import { defineStyles } from "@/theme";

const CONTENT_OVERLAP = 48;

export const createStyles = defineStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  gradient: { paddingBottom: CONTENT_OVERLAP + spacing.sm },
  brand: {
    alignItems: "center",
    gap: spacing.xs,
    paddingTop: 48,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  compactBrand: { gap: 0, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  scrollView: { marginTop: -CONTENT_OVERLAP },
  content: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
}));
