import { SECOND, type FreeRoom } from '@doorplate/core';
import { useEffect, useState } from 'react';
import { isOffline } from '@/stores/door/door-view';
import { useDoor, useDoorState } from './use-door';

const ASK_EVERY = 30 * SECOND;

/** Other rooms that are free now. None while offline, since an old answer would send people astray. */
export function useFreeRooms(wanted: boolean): FreeRoom[] {
  const door = useDoor();
  const asking = useDoorState((state) => wanted && state.visible && !isOffline(state));
  const [rooms, setRooms] = useState<FreeRoom[]>([]);

  useEffect(() => {
    if (!asking) return;
    let current = true;
    async function ask() {
      const found = await door.room()?.freeRooms();
      if (current) setRooms(found ?? []);
    }
    void ask();
    const timer = setInterval(ask, ASK_EVERY);
    return () => {
      current = false;
      clearInterval(timer);
      setRooms([]);
    };
  }, [door, asking]);

  return rooms;
}
