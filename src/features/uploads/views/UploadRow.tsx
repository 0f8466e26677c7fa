import type { ReactElement } from "react";
import { View } from "react-native";

import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import { useStyles } from "@/theme";

import { createStyles } from "../styles/uploadRow.styles";
import { useSwipeAction } from "../viewModels/useSwipeAction";
import { useUploadRowViewModel } from "../viewModels/useUploadRowViewModel";
import { ProgressBar } from "./ProgressBar";

interface UploadRowProps {
  uploadId: string;
  onPress: () => void;
  onRequestCancel: (uploadId: string) => void;
}

export function UploadRow({
  uploadId,
  onPress,
  onRequestCancel,
}: UploadRowProps): ReactElement | null {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const row = useUploadRowViewModel(uploadId);
  const swipeAction = useSwipeAction(uploadId, onRequestCancel);
  if (row === null) {
    return null;
  }

  return (
    // The card stays opaque while its content is pressed, or the swipe action would show through.
    <Card style={styles.card}>
      <Touchable
        aria-label={row.accessibilityLabel}
        accessibilityActions={[{ name: "remove", label: swipeAction.label }]}
        onAccessibilityAction={swipeAction.perform}
        onPress={onPress}
        style={styles.content}
        testID="upload-row"
      >
        <View style={styles.header}>
          <IconCircle icon="filmstrip" tone={row.badge.tone} size={40} />
          <View style={styles.flexibleText}>
            <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
              {row.upload.fileName}
            </Text>
            <Text variant="caption" color="textMuted">
              {row.subtitle}
            </Text>
          </View>
          <View style={isCompact && styles.badgeLine}>
            <Badge {...row.badge} />
          </View>
        </View>
        <ProgressBar percent={row.percent} tone={row.badge.tone} />
        <View style={styles.footer}>
          <Text
            variant="caption"
            color={row.status === "failed" ? "critical" : "textMuted"}
            style={styles.flexibleText}
          >
            {row.statusText}
          </Text>
          <Text variant="captionStrong">{row.percentText}</Text>
        </View>
      </Touchable>
    </Card>
  );
}
