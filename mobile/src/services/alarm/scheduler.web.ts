import type { AlarmVolume } from '@doorplate/core';
import { useSoundStatus } from '@/stores/door/sound-status';
import type { AlarmDevice } from './alarm-device';
import { CHIMES } from './chimes';
import { createTimers } from './timers';

const GESTURES = ['click', 'touchend', 'keydown'];

/** Browsers allow sound for one element at a time, so the page has just this one. */
let audio: HTMLAudioElement | undefined;

function play(player: HTMLAudioElement) {
  const settle = (error?: Error) =>
    useSoundStatus.setState({ blocked: error?.name === 'NotAllowedError' });
  player.play().then(() => settle(), settle);
}

/** A refusal comes before the pause does, so this learns of a block without making a sound. */
function askForSound(player: HTMLAudioElement) {
  play(player);
  player.pause();
}

function openPlayer(): HTMLAudioElement {
  const player = new Audio(String(CHIMES.normal));
  askForSound(player);
  const unblock = () => useSoundStatus.getState().blocked && askForSound(player);
  for (const gesture of GESTURES) document.addEventListener(gesture, unblock, true);
  return player;
}

export function createAlarm(onDue: () => void): AlarmDevice {
  const player = (audio ??= openPlayer());
  const timers = createTimers(onDue);

  // Safari on a tablet ignores an element's volume, so each volume is a file.
  function load(volume: AlarmVolume) {
    if (volume === 'off') return;
    const source = String(CHIMES[volume]);
    if (player.error || player.getAttribute('src') !== source) player.src = source;
  }

  return {
    ...timers,
    schedule(bookingId, at, { volume }) {
      load(volume);
      timers.schedule(bookingId, at);
    },
    ring(bookingId, volume) {
      timers.cancel(bookingId);
      if (volume === 'off') return;
      load(volume);
      player.currentTime = 0;
      play(player);
    },
    canSound: () => !useSoundStatus.getState().blocked,
  };
}
