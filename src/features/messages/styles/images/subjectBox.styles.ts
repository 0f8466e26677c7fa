import type { ViewStyle } from "react-native";

import type { Size } from "@/features/messages/state/imageGeometry";
import type { Box } from "@/services/api/schema";
import { defineStyles } from "@/theme";

export const BOX_OUTLINE_WIDTH = 2;
const LABEL_AREA_HEIGHT = 24;

export const createStyles = defineStyles(() => ({
  // An outline lies outside the box, on top of the line that the server draws into the preview.
  box: { position: "absolute", borderRadius: 2, outlineStyle: "solid" },
  labelArea: { position: "absolute", height: LABEL_AREA_HEIGHT, justifyContent: "center" },
  label: {
    overflow: "hidden",
    paddingHorizontal: 6,
    borderRadius: 6,
    fontSize: 11,
    lineHeight: 18,
  },
}));

export function getBoxFrame(box: Box, { width, height }: Size): ViewStyle {
  return {
    left: box.x * width,
    top: box.y * height,
    width: box.width * width,
    height: box.height * height,
  };
}

/** Keeps the label inside the image: below the box if it fits, otherwise above it. */
export function getLabelPosition(box: Box, { width, height }: Size): ViewStyle {
  const boxBottom = (box.y + box.height) * height;
  const isBelowBox = boxBottom + LABEL_AREA_HEIGHT <= height;
  const isLeftAligned = box.x < 0.6;
  return {
    top: isBelowBox ? boxBottom : Math.max(0, box.y * height - LABEL_AREA_HEIGHT),
    ...(isLeftAligned ? { left: box.x * width } : { right: (1 - box.x - box.width) * width }),
    transformOrigin: `${isLeftAligned ? "left" : "right"} ${isBelowBox ? "top" : "bottom"}`,
  };
}
