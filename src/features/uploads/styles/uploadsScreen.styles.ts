import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing, radius, size, shadows }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  // The last row scrolls clear of the floating button.
  listContent: { paddingBottom: size.control + 2 * spacing.xl },
  listHeader: { gap: spacing.md },
  floatingButton: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.lg,
    maxWidth: "90%",
    paddingHorizontal: 20,
    borderRadius: radius.full,
    boxShadow: shadows.raised,
  },
}));
