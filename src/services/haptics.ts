import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export type HapticSignal = 'success' | 'warning' | 'error';

export interface Haptics {
  playSignal(signal: HapticSignal): Promise<void>;
}

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export const deviceHaptics: Haptics = {
  playSignal: (signal) => notificationAsync(FEEDBACK_TYPES[signal]),
};
