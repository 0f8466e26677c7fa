import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { Polygon, Svg } from "react-native-svg";

import type { Size } from "@/features/messages/state/imageGeometry";
import type { MessageImage, Severity } from "@/services/api/schema";
import { type ColorName, useTheme } from "@/theme";

import { SubjectBox } from "./SubjectBox";

const OVERLAY_COLORS: Record<Severity, ColorName> = {
  critical: "overlayCritical",
  warning: "overlayWarning",
  info: "overlayInfo",
};

interface DetectionOverlayProps {
  image: MessageImage;
  severity: Severity;
  /** The size at which the image is displayed. */
  size: Size;
  zoomScale?: SharedValue<number>;
}

/** Draws the zone and the subject's box over an image. */
export function DetectionOverlay({
  image,
  severity,
  size,
  zoomScale,
}: DetectionOverlayProps): ReactElement {
  const color = useTheme().colors[OVERLAY_COLORS[severity]];
  const [subject] = image.detections;
  const zonePoints = image.zonePolygon.map(({ x, y }) => `${x * size.width},${y * size.height}`);

  return (
    <View style={StyleSheet.absoluteFill}>
      {zonePoints.length > 0 && (
        <Svg aria-hidden {...size}>
          <Polygon
            points={zonePoints.join(" ")}
            fill={color}
            fillOpacity={0.2}
            stroke={color}
            strokeWidth={1.5}
            strokeDasharray="6 4"
            testID="zone-polygon"
          />
        </Svg>
      )}
      {subject && (
        <SubjectBox subject={subject} color={color} imageSize={size} zoomScale={zoomScale} />
      )}
    </View>
  );
}
