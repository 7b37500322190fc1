import { formatTime, type ClockStyle, type FreeRoom } from '@doorplate/core';
import { View } from 'react-native';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import { DoorText, PanelLabel } from './door-text';
import { Capacity } from './room-header';

export function FreeRooms({ rooms, style }: { rooms: FreeRoom[]; style: ClockStyle }) {
  const { px, radius, portrait, short } = useDoorLayout();
  const small = px(15, 12);
  return (
    <View
      testID="free-rooms"
      className={`bg-card ${portrait ? 'flex-1' : ''}`}
      style={{ borderRadius: radius, padding: px(16, 12), gap: short ? 4 : px(9) }}
    >
      <PanelLabel size={px(14, 12)}>Free now</PanelLabel>
      {rooms.map(({ name, capacity, until }, index) => (
        <View key={index} className="flex-row items-center gap-2.5">
          <View className="w-1 self-stretch rounded-full bg-green-500" />
          <View className="flex-1">
            <DoorText size={px(18, 14)} weight="600">
              {name}
            </DoorText>
            <DoorText size={small} tone="quiet">
              {until === null ? 'Rest of the day' : `Until ${formatTime(until, style)}`}
            </DoorText>
          </View>
          <Capacity seats={capacity} size={small} />
        </View>
      ))}
    </View>
  );
}
