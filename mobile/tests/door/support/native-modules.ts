import { AppState } from 'react-native';

// Stand-ins for the system's notifications and audio, which keep what they are given.

export const system = {
  permitted: true,
  scheduled: new Map(),
  shown: new Set(),
  /** The notification that was last tapped. */
  tapped: undefined,
  channels: new Map(),
  audioMode: {},
  /** Every sound that the tablet made: 'app' or 'notification'. */
  sounds: [],
  chimes: [],
  handler: undefined,
};

export function resetSystem() {
  Object.assign(system, { permitted: true, sounds: [], chimes: [], handler: undefined });
  system.tapped = undefined;
  for (const kept of [system.scheduled, system.shown, system.channels]) kept.clear();
}

/** Does what the system does with notifications whose time has come. */
export async function deliverNotifications() {
  for (const [id, { content, trigger }] of system.scheduled) {
    if (trigger.date > Date.now()) continue;
    system.scheduled.delete(id);
    const behaviour =
      AppState.currentState === 'active'
        ? await system.handler.handleNotification({ request: { identifier: id } })
        : { shouldPlaySound: true, shouldShowList: true };
    if (behaviour.shouldPlaySound && content.sound) system.sounds.push('notification');
    if (behaviour.shouldShowList) system.shown.add(id);
  }
}

const permission = async () => ({ granted: system.permitted });

export const notifications = {
  AndroidImportance: { HIGH: 'high' },
  AndroidAudioUsage: { ALARM: 'alarm' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: permission,
  requestPermissionsAsync: permission,
  setNotificationHandler: (handler) => (system.handler = handler),
  setNotificationChannelAsync: async (id, channel) => system.channels.set(id, channel),
  scheduleNotificationAsync: async (request) => system.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => system.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
  getAllScheduledNotificationsAsync: async () => [...system.scheduled.values()],
  dismissNotificationAsync: async (id) => system.shown.delete(id),
  getLastNotificationResponse: () =>
    system.tapped ? { notification: { request: { identifier: system.tapped } } } : null,
  clearLastNotificationResponse: () => (system.tapped = undefined),
  getPresentedNotificationsAsync: async () =>
    [...system.shown].map((identifier) => ({ request: { identifier } })),
};

export const audio = {
  setAudioModeAsync: async (mode) => (system.audioMode = mode),
  createAudioPlayer: (chime) => ({
    release() {},
    play() {
      system.sounds.push('app');
      system.chimes.push(chime);
    },
  }),
};
