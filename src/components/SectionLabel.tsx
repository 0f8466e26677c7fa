import type { ReactElement } from "react";

import { defineStyles, useStyles } from "@/theme";

import { Text } from "./Text";

export function SectionLabel({ children }: { children: string }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Text role="heading" variant="label" color="textMuted" style={styles.label}>
      {children}
    </Text>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  label: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
}));
