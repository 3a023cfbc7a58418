import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

export interface HapticsService {
  playTick(): void;
  playSuccess(): void;
}

export function createHapticsService(): HapticsService {
  return {
    playTick: () => void selectionAsync(),
    playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  };
}
