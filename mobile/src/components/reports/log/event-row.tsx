import { formatTime, type ClockStyle } from '@doorplate/core';
import type { LoggedEvent } from '@doorplate/core/usage';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, MOOD_SURFACES } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { EVENT_LOOKS, type EventLook } from './event-wording';

export function EventMark({ icon, mood }: EventLook) {
  return (
    <View className={`h-8 w-8 items-center justify-center rounded-full ${MOOD_SURFACES[mood]}`}>
      <Icon glyph={icon} size={16} tone={mood} />
    </View>
  );
}

const SHARES = { Room: 3, Meeting: 4, Organiser: 3, Tablet: 3 };

/** The day's name takes the place of the first columns' own. */
export function ColumnHeadings({ clock, children }: { clock: ClockStyle; children: ReactNode }) {
  return (
    <View className="flex-row items-end gap-3">
      <View className={clock.clockHours === 12 ? 'w-[300px]' : 'w-[276px]'}>{children}</View>
      {Object.entries(SHARES).map(([name, flex]) => (
        <Text key={name} aria-hidden variant="small" tone="quiet" style={{ flex }}>
          {name}
        </Text>
      ))}
      <View className="w-28" />
    </View>
  );
}

const joined = (...parts: (string | null | false)[]) => parts.filter(Boolean).join(' · ');

interface Props {
  event: LoggedEvent;
  clock: ClockStyle;
  /** One line of columns, in place of a stack. */
  inColumns?: boolean;
  onOpen: (bookingId: string) => void;
}

export const EventRow = memo(function EventRow({ event, clock, inColumns, onOpen }: Props) {
  const { roomName, title, organiserName, deviceLabel, arrivedLate, bookingId } = event;
  const look = EVENT_LOOKS[event.type];
  const time = formatTime(event.at, clock);
  const meeting = joined(title, organiserName);
  const late = arrivedLate && <Badge mood="warn" icon={WifiOff} label="Sent late" />;
  const cell = (text: string | null, share: number, tone: 'ink' | 'quiet') => (
    <Text variant="caption" tone={tone} numberOfLines={1} style={{ flex: share }}>
      {text}
    </Text>
  );
  return (
    <Touchable
      label={joined(time, look.name, roomName, meeting, deviceLabel, arrivedLate && 'Sent late')}
      disabled={bookingId === null}
      onPress={() => bookingId && onOpen(bookingId)}
      className={`min-h-12 flex-row gap-3 px-4 py-2.5 ${inColumns ? 'items-center' : ''}`}
      style={{ outlineOffset: -2 }}
    >
      {inColumns ? (
        <>
          <Text
            variant="caption"
            tone="quiet"
            className={clock.clockHours === 12 ? 'w-[68px]' : 'w-11'}
          >
            {time}
          </Text>
          <EventMark {...look} />
          <Text variant="label" className="w-44">
            {look.name}
          </Text>
          {cell(roomName, SHARES.Room, 'ink')}
          {cell(title, SHARES.Meeting, 'ink')}
          {cell(organiserName, SHARES.Organiser, 'quiet')}
          {cell(deviceLabel, SHARES.Tablet, 'quiet')}
          <View className="w-28 items-end">{late}</View>
        </>
      ) : (
        <>
          <EventMark {...look} />
          <View className="flex-1 items-start gap-0.5">
            <View className="w-full flex-row justify-between gap-3">
              <Text variant="label" className="shrink">
                {look.name}
              </Text>
              <Text variant="caption" tone="quiet">
                {time}
              </Text>
            </View>
            <Text variant="caption" numberOfLines={2}>
              {joined(roomName, title)}
            </Text>
            <Text variant="caption" tone="quiet" numberOfLines={2}>
              {joined(organiserName, deviceLabel)}
            </Text>
            {late}
          </View>
        </>
      )}
    </Touchable>
  );
});
