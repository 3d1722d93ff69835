import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import type { System } from '../devices';

export const system: System = {
  openSettings: () => Linking.openSettings(),

  vibrate(kind) {
    const vibration =
      kind === 'key' ? selectionAsync() : notificationAsync(NotificationFeedbackType.Success);
    // Some tablets have no motor.
    vibration.catch(() => undefined);
  },
};
