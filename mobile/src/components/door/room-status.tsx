import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { useAfterPaint } from '@/hooks/door/use-after-paint';
import { useDoor, useDoorState } from '@/hooks/door/use-door';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { situationOf, useRoomSheet } from '@/hooks/door/use-room-sheet';
import { useSettled } from '@/hooks/door/use-settled';
import { isInService, type DoorView } from '@/stores/door/door-view';
import { AlarmOverlay } from './alarm-overlay';
import { Band } from './band/band';
import { NextStrip } from './next-strip';
import { NoticeToast } from './notice-toast';
import { RoomHeader } from './room-header';
import { RoomSheet } from './sheets/room-sheets';
import { SidePanels } from './side-panels';
import { StatusNotes } from './status-notes';

export function RoomStatus({ view }: { view: DoorView }) {
  const door = useDoor();
  const { margin, gap, portrait, short, px } = useDoorLayout();
  const ringing = useDoorState((state) => state.ringing);
  // The band answers a tap first, and the rest of the screen follows.
  const later = useAfterPaint(view);
  const { sheet, open, close } = useRoomSheet(view, later);
  const held = !useSettled(`${situationOf(view)} ${ringing?.until}`);

  useEffect(() => {
    door.store.setState({ drawn: true });
    return () => door.store.setState({ drawn: false });
  }, [door]);

  const rest = useMemo(
    () => ({
      header: <RoomHeader view={later} onUnlock={() => open('admin')} />,
      next: isInService(later) && <NextStrip view={later} onOpen={open} />,
      side: <SidePanels view={later} />,
      notes: <StatusNotes view={later} />,
    }),
    [later, open],
  );
  const sheetOnTop = useMemo(
    () => sheet && <RoomSheet name={sheet} view={later} onClose={close} />,
    [sheet, later, close],
  );

  const ending = view.schedule.bookings.find(({ id }) => id === ringing?.bookingId);
  const canExtend = ending?.id === view.band.current?.id && view.extensions.length > 0;
  return (
    <View className="flex-1" style={{ paddingHorizontal: margin, paddingTop: short ? 0 : px(10) }}>
      {rest.header}
      <View
        className={`flex-1 ${portrait ? '' : 'flex-row'}`}
        style={{ gap, marginTop: short ? 0 : px(8) }}
      >
        <View style={{ gap, flex: 11 }}>
          {ringing ? (
            <AlarmOverlay
              view={view}
              meeting={ending}
              onExtend={canExtend ? () => open('extend') : undefined}
              onDismiss={door.dismissAlarm}
            />
          ) : (
            <Band view={view} held={held} onOpen={open} />
          )}
          {rest.next}
        </View>
        {rest.side}
      </View>
      {rest.notes}
      <NoticeToast />
      {sheetOnTop}
    </View>
  );
}
