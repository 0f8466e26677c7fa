import { defineStyles } from "@/theme";

export const RING_DIAMETER = 174;

export const createStyles = defineStyles(({ spacing }) => ({
  container: {
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    alignItems: "center",
    justifyContent: "center",
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  // An SVG circle's stroke starts at three o'clock.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  label: { fontSize: 40, lineHeight: 48 },
}));
