import { formatTime } from '@doorplate/core';
import { useDoorState } from '@/hooks/door/use-door';
import { useSheetTap } from '@/hooks/door/use-sheet-tap';
import { isOffline } from '@/stores/door/door-view';
import { DoorText } from '../door-text';
import { ChoiceTiles } from './choice-tiles';
import { DoorSheet, type RoomSheetProps } from './door-sheet';

export function ExtendSheet({ view: { band, schedule, extensions }, onClose }: RoomSheetProps) {
  const tap = useSheetTap(onClose);
  const offline = useDoorState(isOffline);
  const meeting = band.current;
  if (!meeting) return null;
  return (
    <DoorSheet title="Extend the meeting" onClose={onClose}>
      {(held) => (
        <>
          <DoorText size={20} tone="quiet" lines={0}>
            It now ends at {formatTime(meeting.end, schedule.settings)}.
          </DoorText>
          <ChoiceTiles
            sign="+"
            choices={extensions}
            style={schedule.settings}
            held={held}
            onChoose={({ end }) => tap((taps) => taps.extend(meeting.id, end))}
          />
          {offline && (
            <DoorText size={17} tone="warn" lines={0}>
              The door is offline. The extra time holds unless someone has booked it meanwhile.
            </DoorText>
          )}
        </>
      )}
    </DoorSheet>
  );
}
