import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticsService } from "./HapticsService";

export function createExpoHapticsService(): HapticsService {
  return {
    playSelection: () => void selectionAsync(),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
    playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
  };
}
