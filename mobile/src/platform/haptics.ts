import * as Haptics from 'expo-haptics';

// A phone without a motor is no reason to fail the action.
const quietly = (feedback: Promise<void>): void => void feedback.catch(() => undefined);

export const haptics = {
    tap: (): void => quietly(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
    tick: (): void => quietly(Haptics.selectionAsync()),
    success: (): void => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
    warning: (): void => quietly(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning))
};
