import { useDeferredValue, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useDoor, useDoorState } from '@/hooks/door/use-door';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { useFreeRooms } from '@/hooks/door/use-free-rooms';
import { useSettled } from '@/hooks/door/use-settled';
import { isInService, type DoorView } from '@/stores/door/door-view';
import { AlarmOverlay } from './alarm-overlay';
import { Band } from './band/band';
import { FreeRooms } from './free-rooms';
import { NextStrip } from './next-strip';
import { NoticeToast } from './notice-toast';
import { RoomHeader } from './room-header';
import { RoomSheet, type SheetName } from './sheets/room-sheets';
import { StatusNotes } from './status-notes';
import { Timeline } from './timeline/timeline';

/** Changes whenever what the buttons and sheets would act on does. */
const situationOf = ({ band, useNow, extensions }: DoorView) =>
  [
    band.state,
    band.current?.id,
    band.current?.end,
    band.state === 'vacant' && band.freeUntil,
    band.openForCheckIn.map(({ id }) => id),
    useNow.length > 0,
    extensions.length > 0,
  ].join();

function SidePanels({ view }: { view: DoorView }) {
  const { gap, portrait, sideWidth } = useDoorLayout();
  // The band answers a tap first, and the timeline catches up.
  const later = useDeferredValue(view);
  const freeRooms = useFreeRooms(view.band.state !== 'vacant' || view.useNow.length === 0);
  const knowsToday = later.band.state !== 'unavailable';
  if (!knowsToday && freeRooms.length === 0) return null;
  return (
    <View style={portrait ? { gap, flex: 6, flexDirection: 'row' } : { gap, width: sideWidth }}>
      {knowsToday && <Timeline view={later} />}
      {freeRooms.length > 0 && <FreeRooms rooms={freeRooms} style={view.schedule.settings} />}
    </View>
  );
}

export function RoomStatus({ view }: { view: DoorView }) {
  const door = useDoor();
  const { margin, gap, portrait, short, px } = useDoorLayout();
  const ringing = useDoorState((state) => state.ringing);
  const situation = situationOf(view);
  const held = !useSettled(`${situation} ${ringing?.until}`);

  const [sheet, setSheet] = useState<{ name: SheetName; situation: string } | null>(null);
  function open(name: SheetName) {
    door.dismissAlarm();
    setSheet({ name, situation });
  }
  const outdated = sheet?.name !== 'admin' && sheet?.situation !== situation;
  if (sheet && (outdated || ringing)) setSheet(null);

  useEffect(() => {
    door.store.setState({ drawn: true });
    return () => door.store.setState({ drawn: false });
  }, [door]);

  const ending = view.schedule.bookings.find(({ id }) => id === ringing?.bookingId);
  const canExtend = ending?.id === view.band.current?.id && view.extensions.length > 0;

  const actions = { view, held, onOpen: open };
  return (
    <View className="flex-1" style={{ paddingHorizontal: margin, paddingTop: short ? 0 : px(10) }}>
      <RoomHeader view={view} onUnlock={() => open('admin')} />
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
            <Band {...actions} />
          )}
          {isInService(view) && <NextStrip {...actions} />}
        </View>
        <SidePanels view={view} />
      </View>
      <StatusNotes view={view} />
      <NoticeToast />
      {sheet && <RoomSheet name={sheet.name} view={view} onClose={() => setSheet(null)} />}
    </View>
  );
}
