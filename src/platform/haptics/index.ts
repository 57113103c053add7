import { AndroidHaptics, impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A short tap in the hand. Android's own kind follows the phone's touch setting and needs no permission. */
export function hapticTick(): void {
  const tick =
    Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : impactAsync();
  // It only confirms what the screen shows anyway.
  tick.catch(() => {});
}
