import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/messageRow.styles";
import type { MessageRowViewModel } from "@/features/messages/viewModels/inbox/useMessageRow";
import { useStyles } from "@/theme";

export function ResolutionLine({ row }: { row: MessageRowViewModel }): ReactElement | null {
  const styles = useStyles(createStyles);
  if (row.resolutionText === null) {
    return null;
  }
  return (
    <View style={styles.resolutionLine}>
      <Icon name="check-decagram" size={15} color="success" />
      <Text variant="label" color="success" style={styles.lineText}>
        {row.resolutionText}
      </Text>
    </View>
  );
}
