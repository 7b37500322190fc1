import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useController } from 'react-hook-form';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTimeZones } from '@/hooks/use-settings';
import { Loaded } from '../loaded';
import { PickList } from './pick-list';

// JavaScript lists these zones only by their old names, which nobody searches for.
const RENAMED = [
  'America/Nuuk',
  'Asia/Ho_Chi_Minh',
  'Asia/Kathmandu',
  'Asia/Kolkata',
  'Asia/Yangon',
  'Europe/Kyiv',
];

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
export const zoneLabel = (zone: string) => zone.replaceAll('_', ' ');

/** Shows a form's `timezone`. Its press should open a `TimeZoneList`. */
export function TimeZoneControl({ onPress }: { onPress: () => void }) {
  const { field, fieldState } = useController({ name: 'timezone' });
  const zone = zoneLabel(field.value);
  return (
    <Field
      label="Timezone"
      hint="Doors and reports use it, whatever a tablet’s own setting."
      error={fieldState.error?.message}
    >
      <Touchable
        label={`Timezone, ${zone}`}
        onPress={onPress}
        className="min-h-12 flex-row items-center rounded-input border border-edge px-3.5"
      >
        <Text className="flex-1">{zone}</Text>
        <Icon glyph={ChevronDown} size={18} tone="quiet" />
      </Touchable>
    </Field>
  );
}

export function TimeZoneList({
  chosen,
  onPick,
}: {
  chosen: string;
  onPick: (zone: string) => void;
}) {
  return (
    <Loaded query={useTimeZones()} what="the timezones">
      {({ timezones }) => (
        <PickList
          searchLabel="Search by city or region"
          options={[
            ...new Set([chosen, deviceTimeZone(), ...[...RENAMED, ...timezones].sort()]),
          ].map((value) => ({
            value,
            label: zoneLabel(value),
          }))}
          chosen={chosen}
          onPick={({ value }) => onPick(value)}
        />
      )}
    </Loaded>
  );
}
