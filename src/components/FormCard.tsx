import type { ReactElement, ReactNode } from "react";

import { defineStyles, useStyles } from "@/theme";

import { Card } from "./Card";

/** A card that spaces a form's fields and buttons. */
export function FormCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return <Card style={styles.card}>{children}</Card>;
}

const createStyles = defineStyles(({ spacing, radius }) => ({
  card: { gap: spacing.md, padding: spacing.lg + spacing.xs, borderRadius: radius.sheet },
}));
