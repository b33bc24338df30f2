import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from '../system';

function playHaptic(type: NotificationFeedbackType): void {
  // Every haptic accompanies a visible message, so its failure needs no report.
  notificationAsync(type).catch(() => undefined);
}

export const deviceHaptics: Haptics = {
  playSuccess: () => playHaptic(NotificationFeedbackType.Success),
  playError: () => playHaptic(NotificationFeedbackType.Error),
};
