import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ALERT_KINDS } from '@/storage/settings';

import type { Channel, Tray } from './tray';

/** Creates or renames a channel. False if the user has turned it off, which Android lets stand. */
async function openChannel({ kind, name }: Channel): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const importance = kind === 'morning' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH;
  const channel = await setNotificationChannelAsync(kind, { name, importance });
  return channel?.importance !== AndroidImportance.NONE;
}

export const tray: Tray = {
  allows: async (channel) => (await getPermissionsAsync()).granted && openChannel(channel),

  async ask(channel) {
    // Android shows no prompt to an app that has no channel.
    await openChannel(channel);
    await requestPermissionsAsync();
  },

  post: ({ id, kind, title, body, level }, at) =>
    scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: level ? { kind, level } : { kind } },
      trigger:
        at === undefined
          ? { channelId: kind }
          : { channelId: kind, type: SchedulableTriggerInputTypes.DATE, date: at },
    }),

  cancel: (id) => cancelScheduledNotificationAsync(id),

  bookedIds: async () =>
    (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  shown: async () =>
    (await getPresentedNotificationsAsync()).map(({ request }) => ({
      id: request.identifier,
      level: Number(request.content.data?.level) || undefined,
    })),

  listen(onTap) {
    // Without a handler, a notification that arrives while the app is open is dropped.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    function answer(response: NotificationResponse | null): void {
      const tapped = response?.notification.request.content.data?.kind;
      const kind = ALERT_KINDS.find((candidate) => candidate === tapped);
      if (!kind) return;
      clearLastNotificationResponse();
      onTap(kind);
    }

    answer(getLastNotificationResponse());
    const listener = addNotificationResponseReceivedListener(answer);
    return () => listener.remove();
  },
};
