import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors, spacing }) => ({
  toolbar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.viewerScrim,
  },
  buttons: {
    flex: 1,
    flexDirection: "row",
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
  },
  trailingButtons: { justifyContent: "flex-end" },
}));
