import { useCallback, useState } from 'react';
import type { DoorView } from '@/stores/door/door-view';
import { useDoor, useDoorState } from './use-door';

export type SheetName = 'use-now' | 'check-in' | 'extend' | 'end' | 'admin';

/** Changes whenever what the buttons and sheets would act on does. */
export const situationOf = ({ band, useNow, extensions }: DoorView): string =>
  [
    band.state,
    band.current?.id,
    band.current?.end,
    band.state === 'vacant' && band.freeUntil,
    band.openForCheckIn.map(({ id }) => id),
    useNow.length > 0,
    extensions.length > 0,
  ].join();

/**
 * The open sheet. It gives way to the alarm, and closes when the room changes under it, also by
 * its own action. Taking it down is slow, so that waits until the change is `painted`.
 */
export function useRoomSheet(view: DoorView, painted: DoorView) {
  const door = useDoor();
  const isRinging = useDoorState((state) => state.ringing !== null);
  const [sheet, setSheet] = useState<{ name: SheetName; over: DoorView | null } | null>(null);

  // Force sync changes the room on purpose, so Admin unlock stays.
  const over = sheet?.over && sheet.name !== 'admin' && situationOf(sheet.over);
  const isOutdated = over && [view, painted].every((each) => situationOf(each) !== over);
  if (sheet && (isOutdated || isRinging)) setSheet(null);

  return {
    sheet: sheet?.name,
    close: useCallback(() => setSheet(null), []),
    open: useCallback(
      (name: SheetName) => {
        door.dismissAlarm();
        setSheet({ name, over: door.store.getState().view });
      },
      [door],
    ),
  };
}
