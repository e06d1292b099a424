import * as Haptics from 'expo-haptics';

const { ImpactFeedbackStyle, NotificationFeedbackType } = Haptics;

/** A phone without a motor refuses, which is no reason to fail the tap. */
const felt = (play: () => Promise<void>) => () => void play().catch(() => undefined);

export const haptics = {
  select: felt(() => Haptics.selectionAsync()),
  tap: felt(() => Haptics.impactAsync(ImpactFeedbackStyle.Light)),
  heavy: felt(() => Haptics.impactAsync(ImpactFeedbackStyle.Heavy)),
  success: felt(() => Haptics.notificationAsync(NotificationFeedbackType.Success)),
  warning: felt(() => Haptics.notificationAsync(NotificationFeedbackType.Warning)),
  error: felt(() => Haptics.notificationAsync(NotificationFeedbackType.Error)),
};
