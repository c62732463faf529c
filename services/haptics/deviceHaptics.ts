import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { HapticPattern, Haptics } from "./types";

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = { playPattern: (pattern) => void PATTERN_PLAYERS[pattern]() };
