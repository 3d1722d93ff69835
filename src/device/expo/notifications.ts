import { Mutex } from 'async-mutex';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifications, Permission } from '../devices';

const channelId = 'reminders';

/** Android 13 asks for permission only once a channel exists. Creating it again renames it. */
async function createChannel(name: string) {
  if (Platform.OS !== 'android') return;
  await Expo.setNotificationChannelAsync(channelId, {
    name,
    importance: Expo.AndroidImportance.HIGH,
  });
}

async function isChannelOff() {
  if (Platform.OS !== 'android') return false;
  const channel = await Expo.getNotificationChannelAsync(channelId);
  return channel?.importance === Expo.AndroidImportance.NONE;
}

async function toPermission(answer: Expo.NotificationPermissionsStatus): Promise<Permission> {
  // Android says `denied` before it has asked, so only `canAskAgain` tells the two apart.
  if (!answer.granted) return answer.canAskAgain ? 'askable' : 'blocked';
  return answer.status === 'granted' && !(await isChannelOff()) ? 'granted' : 'blocked';
}

export function createNotifications(): Notifications {
  // Without a handler nothing shows while the app is open.
  Expo.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const schedule = new Mutex();

  return {
    permission: async () => toPermission(await Expo.getPermissionsAsync()),

    async requestPermission(channelName) {
      await createChannel(channelName);
      return toPermission(await Expo.requestPermissionsAsync());
    },

    replaceAll: (planned, channelName) =>
      schedule.runExclusive(async () => {
        await Expo.cancelAllScheduledNotificationsAsync();
        if (planned.length > 0) await createChannel(channelName);
        for (const { id, fireAt, title, body } of planned) {
          // iOS counts whole seconds from now, and rejects a date with none left.
          if (fireAt < Date.now() + 1000) continue;
          await Expo.scheduleNotificationAsync({
            identifier: id,
            content: { title, body, sound: true },
            trigger: { type: Expo.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
          });
        }
      }),

    async showNow(content, channelName) {
      await createChannel(channelName);
      await Expo.scheduleNotificationAsync({
        content: { ...content, sound: true },
        trigger: { channelId },
      });
    },

    onTap(listener) {
      function hear() {
        // The phone keeps the last tap until it is cleared.
        Expo.clearLastNotificationResponse();
        listener();
      }
      const subscription = Expo.addNotificationResponseReceivedListener(hear);
      if (Expo.getLastNotificationResponse()) hear();
      return () => subscription.remove();
    },
  };
}
