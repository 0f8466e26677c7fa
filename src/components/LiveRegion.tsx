import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Platform, View, type ViewProps } from "react-native";

interface LiveRegionProps extends Pick<ViewProps, "children" | "style"> {
  /** What VoiceOver says, because iOS has no live regions. */
  announcement?: string;
}

/** Content that a screen reader reads when it appears. Text ignores aria-live on phones. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (Platform.OS === "ios" && announcement) {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement]);

  return <View accessible role="alert" aria-live="polite" {...viewProps} />;
}
