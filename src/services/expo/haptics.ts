import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import noop from 'lodash/noop';
import type { Feedback } from '@/domain/recorder/feedback';
import type { Haptics } from '../haptics';

const PLAYERS: Record<Feedback, () => Promise<void>> = {
  start: () => impactAsync(ImpactFeedbackStyle.Heavy),
  step: () => impactAsync(ImpactFeedbackStyle.Medium),
  cycleEnd: () => notificationAsync(NotificationFeedbackType.Success),
  interruption: () => notificationAsync(NotificationFeedbackType.Warning),
  stop: () => notificationAsync(NotificationFeedbackType.Error),
  undo: () => impactAsync(ImpactFeedbackStyle.Light),
};

export const expoHaptics: Haptics = {
  playFeedback(feedback) {
    // A device without a vibration motor must still record.
    PLAYERS[feedback]().catch(noop);
  },
};
