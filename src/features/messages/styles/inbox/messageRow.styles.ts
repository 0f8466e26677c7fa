import { defineStyles } from "@/theme";

export const ROW_GAP = 10;

export const createStyles = defineStyles(({ colors, spacing, radius, shadows }) => ({
  card: { borderRadius: radius.card, borderWidth: 1, borderColor: colors.border },
  raisedCard: { backgroundColor: colors.surface, boxShadow: shadows.card },
  standardRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 10,
    paddingRight: spacing.md,
  },
  thumbnail: { width: 102, height: 76, borderRadius: radius.thumbnail },
  compactThumbnail: { width: 76 },
  texts: { flex: 1, gap: 3 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 6 },
  resolutionLine: { flexDirection: "row", gap: spacing.xs },
  lineText: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: radius.full, backgroundColor: colors.primary },
  badgeLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  time: { fontSize: 12 },
  skeletonRows: { gap: ROW_GAP },
  skeletonLines: { flex: 1, gap: 11 },
}));
