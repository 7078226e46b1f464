import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

type HapticEffect = keyof typeof IOS_EFFECTS;

// On Android the functions above drive the vibrator directly, whatever the system's touch feedback setting.
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  impact: Haptics.AndroidHaptics.Virtual_Key,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

/** The system's haptics setting applies. A device without the effect rejects the call, which needs no handling. */
export function playHaptic(effect: HapticEffect): void {
  const playback =
    Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect]) : IOS_EFFECTS[effect]();
  void Promise.allSettled([playback]);
}
