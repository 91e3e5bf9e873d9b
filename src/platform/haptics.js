import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function hapticTick() {
  // The other calls need Android's VIBRATE permission.
  const tick =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Long_Press)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  // A phone without haptics drags just as well.
  tick.catch(() => {});
}
