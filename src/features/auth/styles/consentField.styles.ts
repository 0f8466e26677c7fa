import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing, size }) => ({
  field: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center" },
  checkbox: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginLeft: -spacing.sm,
  },
  text: { flex: 1, fontSize: 14, lineHeight: 20 },
  link: { fontSize: 14 },
}));
