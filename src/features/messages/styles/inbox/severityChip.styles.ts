import { defineStyles } from "@/theme";

import { SEVERITY_CHIP_HIT_SLOP } from "./inboxHeader.styles";

export const createStyles = defineStyles(({ colors, spacing, size }) => ({
  chip: {
    flexGrow: 1,
    minHeight: size.touchTarget - 2 * SEVERITY_CHIP_HIT_SLOP,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 5,
    paddingHorizontal: spacing.xs,
    borderRadius: 14,
    backgroundColor: colors.headerControl,
  },
  selected: { backgroundColor: colors.headerControlSelected },
}));
