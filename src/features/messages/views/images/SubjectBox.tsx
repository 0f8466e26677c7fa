import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/Text";
import type { Size } from "@/features/messages/state/imageGeometry";
import { normalizeDetectionLabel } from "@/features/messages/state/messageFacts";
import {
  BOX_OUTLINE_WIDTH,
  createStyles,
  getBoxFrame,
  getLabelPosition,
} from "@/features/messages/styles/images/subjectBox.styles";
import { useFormatters } from "@/hooks/useFormatters";
import type { Detection } from "@/services/api/schema";
import { useStyles } from "@/theme";

interface SubjectBoxProps {
  subject: Detection;
  color: string;
  imageSize: Size;
  /** The box follows the zoom, while its line and label keep their size on the screen. */
  zoomScale?: SharedValue<number>;
}

/** Returns "No helmet 87%". A label without a translation is shown as the source sent it. */
function useDetectionText({ label, confidence }: Detection): string {
  const { t } = useTranslation("detail");
  const { formatPercent } = useFormatters();
  const translations = new Map(Object.entries(t("detectionLabels", { returnObjects: true })));
  const name = translations.get(normalizeDetectionLabel(label)) ?? label;
  return confidence === null ? name : `${name} ${formatPercent(confidence)}`;
}

export function SubjectBox({
  subject,
  color,
  imageSize,
  zoomScale,
}: SubjectBoxProps): ReactElement {
  const styles = useStyles(createStyles);
  const text = useDetectionText(subject);
  const zoomedBoxStyle = useAnimatedStyle(() => ({
    outlineWidth: BOX_OUTLINE_WIDTH / (zoomScale?.get() ?? 1),
  }));
  const zoomedLabelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / (zoomScale?.get() ?? 1) }],
  }));

  return (
    <>
      <Animated.View
        style={[
          styles.box,
          getBoxFrame(subject.box, imageSize),
          { outlineColor: color },
          zoomedBoxStyle,
        ]}
        testID="subject-box"
      />
      <Animated.View
        style={[styles.labelArea, getLabelPosition(subject.box, imageSize), zoomedLabelStyle]}
      >
        <Text
          variant="label"
          color="onOverlay"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.label, { backgroundColor: color }]}
        >
          {text}
        </Text>
      </Animated.View>
    </>
  );
}
