import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.imageBackdrop },
  failure: { position: "absolute", inset: 0, backgroundColor: colors.imageBackdrop },
  // The padding lets the retry button scroll clear of the toolbar and the caption.
  failureContent: { flexGrow: 1, paddingVertical: 80 },
}));
