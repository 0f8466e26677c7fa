import { memo, type ReactElement } from "react";

import { Touchable } from "@/components/Touchable";
import { createStyles } from "@/features/messages/styles/inbox/messageRow.styles";
import { useMessageRow } from "@/features/messages/viewModels/inbox/useMessageRow";
import { useStyles } from "@/theme";

import { FeaturedRowContent } from "./FeaturedRowContent";
import { StandardRowContent } from "./StandardRowContent";

interface MessageRowProps {
  messageId: string;
  isFirst: boolean;
  now: Date;
}

/** Subscribes to its own message, so a change to another message does not re-render it. */
export const MessageRow = memo(function MessageRow({
  messageId,
  isFirst,
  now,
}: MessageRowProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const row = useMessageRow(messageId, now);
  if (!row) {
    return null;
  }
  const featuredImage = isFirst ? row.message.images[0] : undefined;

  return (
    <Touchable
      aria-label={row.accessibilityLabel}
      accessibilityActions={[{ name: "toggleRead", label: row.toggleReadLabel }]}
      onAccessibilityAction={row.toggleRead}
      onPress={row.openMessage}
      onLongPress={row.toggleRead}
      style={[styles.card, !row.message.read && styles.raisedCard]}
      testID="message-row"
    >
      {featuredImage ? (
        <FeaturedRowContent row={row} image={featuredImage} />
      ) : (
        <StandardRowContent row={row} />
      )}
    </Touchable>
  );
});
