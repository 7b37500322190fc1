import type { ClockStyle, GroupwareRoom } from '@doorplate/core';
import { useMutation } from '@tanstack/react-query';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Eye from 'lucide-react-native/icons/eye';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { previewWeek, useCalendar, useGroupwareRooms } from '@/hooks/use-calendar';
import { PROVIDERS } from '../calendar/providers';
import { TextControl } from '../forms/controls';
import { PickList } from '../forms/pick-list';
import { Loaded } from '../loaded';
import { BookingPreview } from './booking-preview';
import type { RoomValues } from './room-form';

export function CalendarFields({ clock, onChoose }: { clock: ClockStyle; onChoose: () => void }) {
  const provider = useCalendar().data?.provider;
  const { control, getValues } = useFormContext<RoomValues>();
  const resourceId = useWatch({ control, name: 'calendarResourceId' }).trim();
  const [ownSignIn, setOwnSignIn] = useState(() =>
    Object.values(getValues('calendarSignIn')).some(Boolean),
  );
  const preview = useMutation({ mutationFn: previewWeek });
  const previewed = preview.variables?.resourceId === resourceId;

  function showPreview() {
    const typed = getValues('calendarSignIn');
    const isComplete = typed.username.trim() !== '' && typed.password !== '';
    preview.mutate({ resourceId, calendarSignIn: isComplete ? typed : undefined });
  }

  return (
    <>
      <TextControl
        name="calendarResourceId"
        label="Calendar resource id"
        kind="address"
        hint={
          provider
            ? PROVIDERS[provider].resourceHint
            : 'Optional. Link a calendar in Settings to import this room’s bookings.'
        }
      />
      {provider && (
        <View className="flex-row flex-wrap gap-2">
          {PROVIDERS[provider].listsRooms && (
            <Chip icon={CalendarSearch} label="Choose from list" onPress={onChoose} />
          )}
          {resourceId !== '' && (
            <Chip
              icon={Eye}
              label={preview.isPending ? 'Reading…' : 'Preview bookings'}
              onPress={showPreview}
            />
          )}
          {provider === 'caldav' && !ownSignIn && (
            <Chip icon={KeyRound} label="Use its own sign-in" onPress={() => setOwnSignIn(true)} />
          )}
        </View>
      )}
      {previewed && preview.data && <BookingPreview preview={preview.data} clock={clock} />}
      {previewed && <Notice>{preview.error?.message}</Notice>}
      {ownSignIn && (
        <>
          <TextControl
            name="calendarSignIn.username"
            label="Room’s user name"
            kind="exact"
            autoComplete="off"
            hint="Leave it empty to use the organisation’s sign-in."
          />
          <TextControl
            name="calendarSignIn.password"
            label="Room’s password"
            kind="newPassword"
            hint="Leave it empty to keep the saved one."
          />
        </>
      )}
    </>
  );
}

export function GroupwareRoomList({
  chosen,
  onPick,
}: {
  chosen: string;
  onPick: (room: GroupwareRoom) => void;
}) {
  return (
    <Loaded query={useGroupwareRooms()} what="the calendar’s rooms">
      {({ resources }) =>
        resources.length === 0 ? (
          <Notice mood="quiet">
            The calendar lists no rooms. Go back and type the resource id.
          </Notice>
        ) : (
          <PickList
            searchLabel="Search the calendar’s rooms"
            options={resources.map((room) => ({
              ...room,
              value: room.resourceId,
              label: room.name,
              detail: room.resourceId,
            }))}
            chosen={chosen}
            onPick={onPick}
          />
        )
      }
    </Loaded>
  );
}
