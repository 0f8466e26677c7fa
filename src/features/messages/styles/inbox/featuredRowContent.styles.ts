import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ spacing, radius }) => ({
  // Inside the card's 1 pt border.
  image: {
    aspectRatio: 16 / 9,
    borderTopLeftRadius: radius.card - 1,
    borderTopRightRadius: radius.card - 1,
  },
  badge: { position: "absolute", top: 10, left: 10 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  originLine: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  // The time wraps below the origin when it would leave it less than flexBasis.
  origin: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  time: { fontSize: 12 },
}));
