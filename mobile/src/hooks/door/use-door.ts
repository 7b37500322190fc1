import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { devicePorts } from '@/services/door/device-ports';
import { watchDevice } from '@/services/door/device-watch';
import { createDoor, type Door } from '@/services/door/engine';
import { startUpkeep } from '@/services/door/upkeep';
import type { DoorState } from '@/stores/door/door-store';

export const RunningDoor = createContext<Door | null>(null);

/** Runs this tablet's door for as long as the caller is mounted. */
export function useRunningDoor(): Door {
  const [door] = useState(() => createDoor(devicePorts));
  useEffect(() => {
    const undos = [watchDevice(door), startUpkeep(door), door.stop];
    door.start();
    return () => undos.forEach((undo) => undo());
  }, [door]);
  return door;
}

export function useDoor(): Door {
  const door = useContext(RunningDoor);
  if (!door) throw new Error('This belongs inside the door screen.');
  return door;
}

export const useDoorState = <T>(pick: (state: DoorState) => T): T =>
  useStore(useDoor().store, pick);
