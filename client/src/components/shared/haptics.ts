import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** The system's haptics setting applies. A device without an actuator rejects the call, which needs no handling. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  void Promise.allSettled([HAPTIC_EFFECTS[effect]()]);
}
