import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { FadeIn } from 'react-native-reanimated';

/** Reanimated skips these when the system asks for reduced motion. */
export const APPEAR = FadeIn.duration(220);
export const SHEET_MOTION = { duration: 260 };

export const PRESSED = { transform: [{ scale: 0.98 }], opacity: 0.8 };

export function tapHaptic(): void {
  if (Platform.OS !== 'web') void impactAsync(ImpactFeedbackStyle.Light);
}
