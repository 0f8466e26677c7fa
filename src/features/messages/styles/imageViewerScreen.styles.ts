import { defineStyles } from "@/theme";

export const createStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.imageBackdrop },
  failure: { position: "absolute", inset: 0, backgroundColor: colors.imageBackdrop },
}));
