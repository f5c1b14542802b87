import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

/** The system's own tick follows the user's setting for touch feedback, and needs no permission. */
export function tick(): void {
  performAndroidHapticsAsync(AndroidHaptics.Clock_Tick).catch(() => undefined);
}
