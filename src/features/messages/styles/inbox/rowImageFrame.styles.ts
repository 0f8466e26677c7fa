import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing }) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.primarySoft,
  },
  imageCount: {
    position: "absolute",
    right: 5,
    bottom: 5,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: spacing.sm,
    backgroundColor: colors.imageScrim,
  },
}));
