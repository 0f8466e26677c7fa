import { defineStyles, fontFamilies } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing, radius }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  iconArea: { width: 104, height: 30, alignItems: "center", justifyContent: "center" },
  indicator: {
    position: "absolute",
    width: 60,
    height: 30,
    borderRadius: radius.full,
    backgroundColor: colors.primarySoft,
  },
  badge: {
    position: "absolute",
    top: -4,
    left: 57,
    minWidth: 21,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.badge,
  },
  badgeText: { fontSize: 11, lineHeight: 17 },
  unselectedTitle: { fontFamily: fontFamilies.medium },
}));
