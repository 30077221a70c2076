import * as Haptics from 'expo-haptics';

const EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

/** Plays a brief haptic effect. A device without a vibrator rejects, which is ignored. */
export function playHaptic(effect: keyof typeof EFFECTS): void {
  EFFECTS[effect]().catch(() => undefined);
}
