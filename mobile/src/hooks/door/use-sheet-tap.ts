import type { RoomSession } from '@/services/door/room-session';
import { useDoor } from './use-door';

/** Makes a tap from a sheet. One that works changes the room, which closes the sheet by itself. */
export function useSheetTap(onClose: () => void) {
  const door = useDoor();
  return async (tap: (taps: RoomSession['taps']) => Promise<boolean>) => {
    const room = door.room();
    if (room && !(await tap(room.taps))) onClose();
  };
}
