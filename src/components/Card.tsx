import { Children, type ReactElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { defineStyles, useStyles } from "@/theme";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, styles.padding, style]} {...props} />;
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  // toArray drops the rows that a condition turned into false or null.
  const rows = Children.toArray(children);
  return (
    <View style={styles.card}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors, spacing, radius, shadows }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padding: { padding: spacing.lg },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
