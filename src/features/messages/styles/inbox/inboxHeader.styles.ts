import { defineStyles } from "@/theme";

/** The header does not scroll, so larger text would leave too little room for the list. */
export const HEADER_MAX_FONT_SCALE = 1.3;

/** Extends a severity chip to a full touch target. */
export const SEVERITY_CHIP_HIT_SLOP = 2;

export const createStyles = defineStyles(({ spacing }) => ({
  severityChips: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    // A hit slop ends at the parent's bounds.
    marginVertical: -SEVERITY_CHIP_HIT_SLOP,
    paddingVertical: SEVERITY_CHIP_HIT_SLOP,
  },
}));
