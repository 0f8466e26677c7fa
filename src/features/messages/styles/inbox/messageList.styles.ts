import { defineStyles } from "@/theme";

import { ROW_GAP } from "./messageRow.styles";

export const createStyles = defineStyles(({ spacing }) => ({
  container: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  banners: { gap: ROW_GAP, paddingBottom: ROW_GAP },
  item: { paddingBottom: ROW_GAP },
  footnote: { padding: spacing.sm },
}));
