import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/messageRow.styles";
import type { Message } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface RowTitleProps {
  message: Message;
  /** Shown before the title. */
  children?: ReactNode;
}

export function RowTitle({ message, children }: RowTitleProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.titleLine}>
      {children}
      <Text variant={message.read ? "bodyMedium" : "rowTitle"} style={styles.lineText}>
        {message.title}
      </Text>
      {!message.read && <View style={styles.unreadDot} />}
    </View>
  );
}
