import { create } from 'zustand';

interface SoundStatus {
  /** A browser plays nothing until its page has been tapped. */
  blocked: boolean;
  /** The native alarm then rings only while the app is on screen. */
  notificationsRefused: boolean;
}

export const useSoundStatus = create<SoundStatus>(() => ({
  blocked: false,
  notificationsRefused: false,
}));
