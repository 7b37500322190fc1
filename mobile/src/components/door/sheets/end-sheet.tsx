import { View } from 'react-native';
import { useSheetTap } from '@/hooks/door/use-sheet-tap';
import { DoorButton } from '../door-button';
import { DoorText } from '../door-text';
import { DoorSheet, type RoomSheetProps } from './door-sheet';

export function EndSheet({ view, onClose }: RoomSheetProps) {
  const tap = useSheetTap(onClose);
  const meeting = view.band.current;
  if (!meeting) return null;
  return (
    <DoorSheet title="End this meeting?" onClose={onClose}>
      {(held) => (
        <>
          <View className="gap-1 pb-2">
            <DoorText size={22} weight="500" lines={2}>
              {meeting.title}
            </DoorText>
            <DoorText size={20} tone="quiet" lines={0}>
              The rest of its time is freed for others to book.
            </DoorText>
          </View>
          <View className="flex-row flex-wrap gap-3">
            <DoorButton grow label="Keep going" held={held} onPress={onClose} />
            <DoorButton
              grow
              label="End meeting"
              fill="busy"
              held={held}
              onPress={() => tap((taps) => taps.endMeeting(meeting.id))}
            />
          </View>
        </>
      )}
    </DoorSheet>
  );
}
