import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { useSoundStatus } from '@/stores/door/sound-status';
import type { AlarmDevice } from './alarm-device';
import { CHIMES } from './chimes';
import {
  cancelAllNotifications,
  cancelNotification,
  forgetShown,
  prepareNotifications,
  scheduleNotification,
  wasShownBySystem,
} from './notifications';
import { createTimers } from './timers';

let player: AudioPlayer | undefined;

async function playChime(volume: keyof typeof CHIMES) {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  player?.release();
  player = createAudioPlayer(CHIMES[volume]);
  player.play();
}

/** A timer rings the alarm while the app is on screen, and a local notification while it is not. */
export function createAlarm(onDue: () => void): AlarmDevice {
  const timers = createTimers(onDue);
  const notePermission = (granted: boolean) =>
    useSoundStatus.setState({ notificationsRefused: !granted });

  // One call at a time, so a cancel never overtakes the notification that it is meant for.
  let last: Promise<unknown> = prepareNotifications().then(notePermission, console.error);
  const inTurn = (work: () => Promise<unknown>) => (last = last.then(work).catch(console.error));

  function cancel(bookingId: string) {
    timers.cancel(bookingId);
    inTurn(() => cancelNotification(bookingId));
  }

  return {
    cancel,

    cancelAll() {
      timers.cancelAll();
      inTurn(cancelAllNotifications);
    },

    schedule(bookingId, at, notice) {
      timers.schedule(bookingId, at);
      inTurn(async () => {
        const { granted } = await Notifications.getPermissionsAsync();
        notePermission(granted);
        await forgetShown(bookingId);
        if (granted) await scheduleNotification(bookingId, at, notice);
      });
    },

    ring(bookingId, volume) {
      const leftToSystem =
        AppState.currentState === 'background' && !useSoundStatus.getState().notificationsRefused;
      if (leftToSystem) return timers.cancel(bookingId);
      // Asked outside the line of calls, which an unanswered permission dialog holds up. The cancel
      // waits for the answer, since a cancelled notification would pass for a delivered one.
      const wasShown = wasShownBySystem(bookingId).catch(() => false);
      inTurn(() => wasShown);
      cancel(bookingId);
      if (volume === 'off') return;
      wasShown
        .then((hasSounded) => (hasSounded ? undefined : playChime(volume)))
        .catch(console.error);
    },

    canSound: () => true,
  };
}
