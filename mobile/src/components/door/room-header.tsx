import { formatDate, formatTime, localDate } from '@doorplate/core';
import Users from 'lucide-react-native/icons/users';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { TOUCH_TARGET, useDoorLayout } from '@/hooks/door/use-door-layout';
import type { DoorView } from '@/stores/door/door-view';
import { DoorText } from './door-text';

/** How many letters of a name fit beside the clock, at full size. */
const LINE_LENGTH = 22;
const UNLOCK_PRESS = 800;

export function Capacity({ seats, size }: { seats: number; size: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Seats ${seats}`}
      className="flex-row items-center gap-1.5"
    >
      <Icon glyph={Users} size={size} tone="quiet" />
      <DoorText size={size} tone="quiet">
        {seats}
      </DoorText>
    </View>
  );
}

export function RoomHeader({ view, onUnlock }: { view: DoorView; onUnlock: () => void }) {
  const { px, portrait } = useDoorLayout();
  const { room, settings } = view.schedule;
  const lines = Math.ceil(room.name.length / (portrait ? LINE_LENGTH / 2 : LINE_LENGTH));
  const nameSize = lines > 3 ? px(21, 14) : lines > 1 ? px(28, 18) : px(44, 26);
  return (
    <View className="flex-row items-center" style={{ gap: px(18), paddingHorizontal: px(4) }}>
      <Pressable
        accessibilityHint="Press and hold for admin unlock"
        accessibilityActions={[{ name: 'longpress', label: 'Admin unlock' }]}
        onAccessibilityAction={onUnlock}
        onLongPress={onUnlock}
        delayLongPress={UNLOCK_PRESS}
        className="shrink justify-center"
        style={{ minHeight: px(64, TOUCH_TARGET), minWidth: TOUCH_TARGET }}
      >
        <DoorText role="heading" size={nameSize} weight="700" lines={3}>
          {room.name}
        </DoorText>
      </Pressable>
      <Capacity seats={room.capacity} size={px(20, 15)} />
      <View
        className={`grow ${portrait ? 'flex-col-reverse items-end' : 'flex-row items-baseline justify-end gap-4'}`}
      >
        <DoorText size={px(portrait ? 17 : 20, 13)} tone="quiet">
          {formatDate(localDate(view.minute, settings.timezone))}
        </DoorText>
        <DoorText size={px(portrait ? 40 : 46, 26)} weight="500">
          {formatTime(view.minute, settings)}
        </DoorText>
      </View>
    </View>
  );
}
