import * as Haptics from "expo-haptics";

// A missed vibration is not worth an error.
const ignore = (): void => {};

export const haptics = {
  press(): void {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
  },
  success(): void {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
      ignore,
    );
  },
  failure(): void {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(
      ignore,
    );
  },
};
