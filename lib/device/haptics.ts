import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { ErrorLog, Haptics } from '@/lib/services/system';

const PLAYERS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createDeviceHaptics(errorLog: ErrorLog): Haptics {
  return { play: (feedback) => void PLAYERS[feedback]().catch(errorLog.record) };
}
