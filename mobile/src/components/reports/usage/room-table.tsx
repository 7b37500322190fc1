import type { RoomUsage } from '@doorplate/core/usage';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { amount, minutes, percent, whole } from '../format';
import { useLayout } from '../use-layout';
import { Panel, useFirstOf } from './panel';

const COLUMNS = [
  { field: 'utilisation', label: 'Utilisation', format: percent, share: 12 },
  { field: 'bookings', label: 'Bookings', format: whole, share: 10 },
  { field: 'noShowRate', label: 'No-show', format: percent, share: 10 },
  { field: 'avgBookedMinutes', label: 'Booked', format: minutes, share: 9 },
  { field: 'avgUsedMinutes', label: 'Used', format: minutes, share: 8 },
] as const;
const NAME_SHARE = 22;
const FEW_ROOMS = 8;

interface Order {
  field: (typeof COLUMNS)[number]['field'] | 'name';
  ascending: boolean;
}

/** The server sends the rooms by name. Those with no figure go last in either direction. */
function inOrder(rooms: RoomUsage[], { field, ascending }: Order): RoomUsage[] {
  if (field === 'name') return ascending ? rooms : [...rooms].reverse();
  const rank = ({ [field]: value }: RoomUsage) =>
    value === null ? Number.MAX_VALUE : ascending ? value : -value;
  return [...rooms].sort((a, b) => rank(a) - rank(b));
}

// Phones have no roles for tables.
const part = (role: 'table' | 'row' | 'cell' | 'columnheader') =>
  Platform.OS === 'web' ? role : undefined;

export function RoomTable({ rooms, onOpen }: { rooms: RoomUsage[]; onOpen: (id: string) => void }) {
  const { isPhone } = useLayout();
  const [order, setOrder] = useState<Order>({ field: 'utilisation', ascending: false });
  const { shown, more } = useFirstOf(inOrder(rooms, order), FEW_ROOMS);
  // On a phone the name has a line of its own, above its figures.
  const nameCell = isPhone ? { width: '100%' as const } : { flex: NAME_SHARE };
  const figureCell = (share: number) => ({ flexGrow: share, flexBasis: 1 });
  const row = `flex-row px-5 ${isPhone ? 'flex-wrap' : 'items-center'}`;

  function heading(field: Order['field'], label: string, share?: number) {
    const isSorted = order.field === field;
    const direction = order.ascending ? 'ascending' : 'descending';
    return (
      <View key={field} role={part('columnheader')} style={share ? figureCell(share) : nameCell}>
        <Touchable
          label={isSorted ? `${label}, sorted ${direction}` : `Sort by ${label}`}
          onPress={() => setOrder({ field, ascending: isSorted ? !order.ascending : !share })}
          className={`flex-row items-center ${share && !isPhone ? 'justify-end' : ''} min-h-11`}
        >
          <Text
            variant="custom"
            tone={isSorted ? 'accent-ink' : 'quiet'}
            className={`font-medium ${isPhone ? 'text-[12px]' : 'text-[13px]'}`}
          >
            {label}
          </Text>
          {isSorted && (
            <Icon glyph={order.ascending ? ArrowUp : ArrowDown} size={12} tone="accent-ink" />
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <Panel
      flush
      title="By room"
      note={`${amount(rooms.length, 'room')}. Open one for its report and log`}
    >
      <View role={part('table')} aria-label="Usage by room">
        <View role={part('row')} className={`${row} -mt-2`}>
          {heading('name', 'Room')}
          {COLUMNS.map(({ field, label, share }) => heading(field, label, share))}
        </View>
        {shown.map((room) => (
          <Touchable
            key={room.roomId}
            role={part('row') ?? 'button'}
            label={[
              room.name,
              ...COLUMNS.map((each) => `${each.label} ${each.format(room[each.field])}`),
            ].join(', ')}
            onPress={() => onOpen(room.roomId)}
            className={`${row} min-h-12 gap-y-1.5 border-t border-line py-2.5`}
            style={{ outlineOffset: -2 }}
          >
            <View
              role={part('cell')}
              className={`gap-1.5 ${isPhone ? '' : 'pr-2'}`}
              style={nameCell}
            >
              <Text variant="label" numberOfLines={2}>
                {room.name}
              </Text>
              <View className="h-1 overflow-hidden rounded-full bg-line">
                <View
                  className="h-1 rounded-full bg-accent"
                  style={{ width: `${100 * (room.utilisation ?? 0)}%` }}
                />
              </View>
            </View>
            {COLUMNS.map(({ field, format, share }) => (
              <View
                key={field}
                role={part('cell')}
                className={isPhone ? '' : 'items-end'}
                style={figureCell(share)}
              >
                <Text variant="caption" className={order.field === field ? 'font-semibold' : ''}>
                  {format(room[field])}
                </Text>
              </View>
            ))}
          </Touchable>
        ))}
      </View>
      {more}
    </Panel>
  );
}
