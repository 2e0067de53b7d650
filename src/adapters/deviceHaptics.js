import * as Haptics from 'expo-haptics';

/** A phone without a haptic engine rejects these calls, and nothing depends on them. */
const ignoreFailure = (promise) => promise.catch(() => {});

export const deviceHaptics = {
  playPress: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  playTick: () => ignoreFailure(Haptics.selectionAsync()),
  playSuccess: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
