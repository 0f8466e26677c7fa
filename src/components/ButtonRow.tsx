import { Children, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { defineStyles, useStyles } from "@/theme";

/** Lays buttons out side by side, and stacks them when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
}));
