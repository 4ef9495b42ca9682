import * as Haptics from 'expo-haptics';

// Haptics are optional feedback: a device without an actuator rejects, and the action goes on.
function ignoreUnavailable(): void {}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreUnavailable);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreUnavailable);
}
