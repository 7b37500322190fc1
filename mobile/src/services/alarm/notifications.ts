import { alarmVolume, SECOND, type AlarmVolume } from '@doorplate/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlarmNotice } from './alarm-device';

const SOUNDS = { off: null, low: 'chime_low.wav', normal: 'chime.wav' };
const CHANNEL_NAMES = { off: 'End alarm (silent)', low: 'End alarm (low)', normal: 'End alarm' };

// Android fixes a channel's sound when it is made, so each volume has a channel.
const channelFor = (volume: AlarmVolume) => `end-alarm-${volume}`;

/** On screen the app's own timer is never this late. */
const LATE = 2 * SECOND;

/** When each notification that this run scheduled is due. One that the app silenced is left out. */
const dueTimes = new Map<string, number>();

/** Resolves to whether notifications are allowed. */
export async function prepareNotifications(): Promise<boolean> {
  // In the foreground the app rings by itself.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      dueTimes.delete(request.identifier);
      return {
        shouldPlaySound: false,
        shouldSetBadge: false,
        shouldShowBanner: false,
        shouldShowList: false,
      };
    },
  });
  for (const volume of Platform.OS === 'android' ? alarmVolume.options : []) {
    await Notifications.setNotificationChannelAsync(channelFor(volume), {
      name: CHANNEL_NAMES[volume],
      importance: Notifications.AndroidImportance.HIGH,
      sound: SOUNDS[volume],
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** The booking's id names its notification, so a second one replaces the first. */
export async function scheduleNotification(bookingId: string, at: number, notice: AlarmNotice) {
  await Notifications.scheduleNotificationAsync({
    identifier: bookingId,
    content: { title: notice.title, body: notice.body, sound: SOUNDS[notice.volume] ?? false },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: channelFor(notice.volume),
    },
  });
  dueTimes.set(bookingId, at);
}

export async function cancelNotification(bookingId: string) {
  dueTimes.delete(bookingId);
  await Notifications.cancelScheduledNotificationAsync(bookingId);
}

export async function cancelAllNotifications() {
  dueTimes.clear();
  await Notifications.cancelAllScheduledNotificationsAsync();
}

/** Tapping a notification opens the app, and takes the notification off the system's list. */
const wasTapped = (bookingId: string) =>
  Notifications.getLastNotificationResponse()?.notification.request.identifier === bookingId;

/** One that was swiped away is on no list, but it left the schedule while the app was asleep. */
async function wasDeliveredUnseen(bookingId: string): Promise<boolean> {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  const isOverdue = Date.now() - (dueTimes.get(bookingId) ?? Infinity) > LATE;
  return isOverdue && !pending.some(({ identifier }) => identifier === bookingId);
}

export async function wasShownBySystem(bookingId: string): Promise<boolean> {
  if (await wasDeliveredUnseen(bookingId)) return true;
  const shown = await Notifications.getPresentedNotificationsAsync();
  return shown.some(({ request }) => request.identifier === bookingId) || wasTapped(bookingId);
}

/** One left from a meeting's earlier end would pass for the new one having rung. */
export async function forgetShown(bookingId: string) {
  if (wasTapped(bookingId)) Notifications.clearLastNotificationResponse();
  await Notifications.dismissNotificationAsync(bookingId);
}
