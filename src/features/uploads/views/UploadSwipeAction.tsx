import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { useStyles } from "@/theme";

import { createStyles } from "../styles/uploadSwipeAction.styles";
import { useSwipeAction } from "../viewModels/useSwipeAction";

interface UploadSwipeActionProps {
  uploadId: string;
  onRequestCancel: (uploadId: string) => void;
}

/** The button behind a row. A screen reader gets it as the row's accessibility action instead. */
export function UploadSwipeAction({
  uploadId,
  onRequestCancel,
}: UploadSwipeActionProps): ReactElement {
  const styles = useStyles(createStyles);
  const { icon, label, perform } = useSwipeAction(uploadId, onRequestCancel);

  return (
    <View aria-hidden style={styles.background}>
      <Touchable tabIndex={-1} onPress={perform} style={styles.button} testID="upload-swipe-action">
        <Icon name={icon} size={26} color="surface" />
        <Text variant="label" color="surface" align="center" maxFontSizeMultiplier={1.15}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}
