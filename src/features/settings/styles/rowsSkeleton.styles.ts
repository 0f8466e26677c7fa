import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing, size }) => ({
  row: {
    height: size.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
}));
