import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { Vibration } from 'react-native';
import type { Haptic, Haptics } from './devices';

const IMPACT_INTERVAL_MS = 120;
/** Android reads pauses and durations in turn; iOS reads pauses between vibrations of a fixed length. */
const ALARM_PATTERN_MS = [0, 500, 200, 500, 200, 500];

function playImpacts(style: ImpactFeedbackStyle, count: number) {
  void impactAsync(style);
  if (count > 1) setTimeout(() => playImpacts(style, count - 1), IMPACT_INTERVAL_MS);
}

/** Signals differ in their number of impacts, which can be told apart through a glove. */
const PLAYERS: Record<Haptic, () => void> = {
  selection: () => void selectionAsync(),
  success: () => void notificationAsync(NotificationFeedbackType.Success),
  warning: () => void notificationAsync(NotificationFeedbackType.Warning),
  left: () => playImpacts(ImpactFeedbackStyle.Medium, 1),
  right: () => playImpacts(ImpactFeedbackStyle.Medium, 2),
  hazard: () => playImpacts(ImpactFeedbackStyle.Medium, 3),
  brake: () => playImpacts(ImpactFeedbackStyle.Heavy, 1),
  alarm: () => Vibration.vibrate(ALARM_PATTERN_MS),
};

export function createHaptics(): Haptics {
  return { play: (haptic) => PLAYERS[haptic]() };
}
