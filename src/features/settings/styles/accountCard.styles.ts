import { defineStyles } from "@/theme";

const AVATAR_SIZE = 48;

export const createStyles = defineStyles(({ colors, spacing, radius }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primarySoft,
  },
  texts: { flex: 1 },
}));
