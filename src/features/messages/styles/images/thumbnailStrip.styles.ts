import { defineStyles } from "@/theme";

export const THUMBNAIL_CELL_WIDTH = 92;
const RING_WIDTH = 2;

export const createStyles = defineStyles(({ colors, radius }) => ({
  // Aligns the thumbnails, not their selection ring, with the content above.
  strip: { marginHorizontal: -2 * RING_WIDTH, marginVertical: -RING_WIDTH },
  cell: {
    width: THUMBNAIL_CELL_WIDTH,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radius.thumbnail + 2 * RING_WIDTH,
  },
  selectedCell: { borderColor: colors.primary },
  thumbnail: { height: 54, borderRadius: radius.thumbnail, backgroundColor: colors.surfaceMuted },
}));
