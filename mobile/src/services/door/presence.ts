import { MINUTE, SECOND } from '@doorplate/core';
import type { DoorContext } from './context';

const LONGEST_GAP = 2 * MINUTE;
const SAVE_EVERY = 10 * SECOND;

/**
 * Tracks since when someone could have checked in at this door. Grace periods count from then, so
 * a tablet that was off, hidden or broken never releases a meeting the moment that it comes back.
 */
export async function loadPresence({ records, clock, ports }: DoorContext) {
  // `seenAt` is by the tablet's own clock, so a correction from the server is not taken for a gap.
  let state = (await records.presence.read()) ?? { awakeSince: 0, seenAt: 0, confirmed: false };
  // A clock with no battery stands still while the tablet is off, and so hides the gap.
  let hasHeardTime = false;
  let savedAt = 0;
  const isConfirmed = () => hasHeardTime && state.confirmed;

  function save() {
    savedAt = ports.clock.now();
    void records.presence.write(state);
  }

  return {
    awakeSince: () => state.awakeSince,
    /** False until a reply has checked the clock by which `awakeSince` was noted. */
    isConfirmed,

    note(usable: boolean) {
      const deviceNow = ports.clock.now();
      const lapsed = state.seenAt === 0 || Math.abs(deviceNow - state.seenAt) >= LONGEST_GAP;
      // While the lapse lasts, `awakeSince` follows in steps: each one moves deadlines on the server.
      if (lapsed && (usable || Math.abs(clock.now() - state.awakeSince) >= MINUTE)) {
        state = { ...state, awakeSince: clock.now(), confirmed: false };
        savedAt = 0;
      }
      if (usable) state = { ...state, seenAt: deviceNow };
      if (Math.abs(deviceNow - savedAt) >= SAVE_EVERY) save();
    },

    confirm(clockMoved: number) {
      const moved = state.awakeSince + (state.confirmed ? 0 : clockMoved);
      // A door that showed the wrong time offered no check-in for the right meeting.
      const wasAstray = !isConfirmed() && Math.abs(clockMoved) >= LONGEST_GAP;
      const awakeSince = wasAstray ? clock.now() : Math.min(moved, clock.now());
      hasHeardTime = true;
      if (state.confirmed && awakeSince === state.awakeSince) return;
      state = { ...state, awakeSince, confirmed: true };
      save();
    },
  };
}

export type Presence = Awaited<ReturnType<typeof loadPresence>>;
