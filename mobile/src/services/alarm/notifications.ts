import { alarmVolume, type AlarmVolume } from '@doorplate/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlarmNotice } from './alarm-device';

const SOUNDS = { off: null, low: 'chime_low.wav', normal: 'chime.wav' };
const CHANNEL_NAMES = { off: 'End alarm (silent)', low: 'End alarm (low)', normal: 'End alarm' };

// Android fixes a channel's sound when it is made, so each volume has a channel.
const channelFor = (volume: AlarmVolume) => `end-alarm-${volume}`;

/** Resolves to whether notifications are allowed. */
export async function prepareNotifications(): Promise<boolean> {
  // In the foreground the app rings by itself.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldPlaySound: false,
      shouldSetBadge: false,
      shouldShowBanner: false,
      shouldShowList: false,
    }),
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
export const scheduleNotification = (bookingId: string, at: number, notice: AlarmNotice) =>
  Notifications.scheduleNotificationAsync({
    identifier: bookingId,
    content: { title: notice.title, body: notice.body, sound: SOUNDS[notice.volume] ?? false },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: channelFor(notice.volume),
    },
  });

/** Tapping a notification opens the app, and takes the notification off the system's list. */
const wasTapped = (bookingId: string) =>
  Notifications.getLastNotificationResponse()?.notification.request.identifier === bookingId;

export async function wasShownBySystem(bookingId: string): Promise<boolean> {
  const shown = await Notifications.getPresentedNotificationsAsync();
  return shown.some(({ request }) => request.identifier === bookingId) || wasTapped(bookingId);
}

/** One left from a meeting's earlier end would pass for the new one having rung. */
export async function forgetShown(bookingId: string) {
  if (wasTapped(bookingId)) Notifications.clearLastNotificationResponse();
  await Notifications.dismissNotificationAsync(bookingId);
}
