import { roomEventType, type RoomEventType } from '@doorplate/core';
import type { FilterChoices } from '@doorplate/core/usage';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PickList } from '@/components/admin/forms/pick-list';
import { Chip } from '@/components/ui/chip';
import type { Glyph } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { EVENT_LOOKS } from '../log/event-wording';
import { PeriodSheet } from './period-sheet';
import { nameOf, type Period } from './periods';

interface ChipProps {
  label: string;
  icon?: Glyph;
  isNarrowed?: boolean;
  /** The sheet that it opens. */
  children: (close: () => void) => ReactNode;
}

function ChipWithSheet({ label, icon, isNarrowed, children }: ChipProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        icon={icon}
        trailingIcon={icon ? undefined : ChevronDown}
        selected={isNarrowed}
        aria-expanded={isOpen}
        style={{ maxWidth: 240 }}
        onPress={() => setOpen(true)}
      />
      {isOpen && children(() => setOpen(false))}
    </>
  );
}

interface Choice<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const thenClose =
  <Value,>(onChange: (value: Value) => void, close: () => void) =>
  (value: Value) => {
    onChange(value);
    close();
  };

export function PeriodChip({ value, onChange, today }: Choice<Period> & { today: string }) {
  return (
    <ChipWithSheet label={nameOf(value)} icon={Calendar}>
      {(close) => (
        <PeriodSheet
          period={value}
          today={today}
          onPick={thenClose(onChange, close)}
          onClose={close}
        />
      )}
    </ChipWithSheet>
  );
}

const ALL_ROOMS = { value: '', label: 'All rooms' };

export function RoomChip(props: Choice<string | undefined> & Pick<FilterChoices, 'rooms'>) {
  const { value, onChange, rooms } = props;
  const room = rooms.find(({ id }) => id === value);
  return (
    <ChipWithSheet label={room?.name ?? ALL_ROOMS.label} isNarrowed={room !== undefined}>
      {(close) => (
        <Sheet title="Room" onClose={close}>
          <PickList
            searchLabel="Search rooms"
            options={[ALL_ROOMS, ...rooms.map(({ id, name }) => ({ value: id, label: name }))]}
            chosen={value ?? ALL_ROOMS.value}
            onPick={(option) => thenClose(onChange, close)(option.value || undefined)}
          />
        </Sheet>
      )}
    </ChipWithSheet>
  );
}

const typeName = (type?: RoomEventType) => (type ? EVENT_LOOKS[type].name : 'All events');

export function EventTypeChip({ value, onChange }: Choice<RoomEventType | undefined>) {
  return (
    <ChipWithSheet label={typeName(value)} isNarrowed={value !== undefined}>
      {(close) => (
        <Sheet title="What happened" onClose={close}>
          <View role="radiogroup" aria-label="What happened" className="flex-row flex-wrap gap-2">
            {[undefined, ...roomEventType.options].map((type) => (
              <Chip
                key={typeName(type)}
                role="radio"
                label={typeName(type)}
                icon={type && EVENT_LOOKS[type].icon}
                selected={type === value}
                onPress={() => thenClose(onChange, close)(type)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </ChipWithSheet>
  );
}
