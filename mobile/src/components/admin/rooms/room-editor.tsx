import type { GroupwareRoom, OrganisationSettings, Room } from '@doorplate/core';
import Tablet from 'lucide-react-native/icons/tablet';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { deleteRoom, saveRoom } from '@/hooks/use-rooms';
import { useSavingForm } from '@/hooks/use-saving-form';
import { acknowledge } from '../acknowledgement';
import { ChoiceControl, FieldPair, TextControl } from '../forms/controls';
import { EditSheet } from '../forms/edit-sheet';
import { Removal } from '../forms/removal';
import { SwitchControl } from '../forms/switch-control';
import { GRACE_HINT } from '../wording';
import { CalendarFields, GroupwareRoomList } from './calendar-fields';
import { PairingForm } from './pairing';
import { roomSchema, roomValues } from './room-form';

const VOLUMES = [
  { value: 'off', label: 'Off' },
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
];

interface Props {
  /** Absent for a new room. */
  room?: Room;
  settings: OrganisationSettings;
  onClose: () => void;
}

export function RoomEditor({ room, settings, onClose }: Props) {
  const [step, setStep] = useState<'choose' | 'pair' | 'delete'>();
  const onBack = () => setStep(undefined);
  const editor = useSavingForm({
    schema: roomSchema(room),
    initial: roomValues(room),
    save: async (change) => {
      await saveRoom(room?.id, change);
      acknowledge(`${change.name} ${room ? 'saved' : 'added'}`);
      onClose();
    },
  });
  const { getValues, setValue } = editor.form;

  function pick({ resourceId, name, capacity }: GroupwareRoom) {
    const typed = { shouldDirty: true, shouldValidate: true };
    setValue('calendarResourceId', resourceId, typed);
    if (!getValues('name')) setValue('name', name, typed);
    if (!getValues('capacity') && capacity) setValue('capacity', String(capacity), typed);
    onBack();
  }

  const detours = {
    choose: {
      title: 'Choose from the calendar',
      content: <GroupwareRoomList chosen={getValues('calendarResourceId')} onPick={pick} />,
    },
    pair: {
      title: `Pair a tablet with ${room?.name}`,
      content: room && <PairingForm room={room} onDone={editor.dirty ? onBack : onClose} />,
    },
    delete: {
      title: `Delete ${room?.name}?`,
      content: room && (
        <Removal
          message="Its tablets are unpaired and its calendar is no longer read. Its logs are kept, and it stays in the reports."
          confirmLabel="Delete"
          remove={() => deleteRoom(room.id)}
          onDone={onClose}
          onCancel={onBack}
        />
      ),
    },
  };

  return (
    <EditSheet
      title={room?.name ?? 'New room'}
      form={editor}
      detour={step && { ...detours[step], onBack }}
      onClose={onClose}
    >
      {room && (
        <Button
          kind="secondary"
          icon={Tablet}
          label="Pair tablet"
          onPress={() => setStep('pair')}
        />
      )}
      <FieldPair wideFirst>
        <TextControl name="name" label="Name" autoComplete="off" />
        <TextControl name="capacity" label="Capacity" kind="number" />
      </FieldPair>
      <CalendarFields clock={settings} onChoose={() => setStep('choose')} />
      <FieldPair hint={`Leave these empty for the defaults. ${GRACE_HINT}`}>
        <TextControl
          name="graceMin"
          label="Grace minutes"
          kind="number"
          placeholder={`Default: ${settings.defaultGraceMin}`}
        />
        <TextControl
          name="alarmLeadMin"
          label="Alarm lead minutes"
          kind="number"
          placeholder={`Default: ${settings.defaultAlarmLeadMin}`}
        />
      </FieldPair>
      <ChoiceControl
        name="alarmVolume"
        label="Alarm volume"
        options={VOLUMES}
        hint="With the sound off, the door still shows the alarm."
      />
      <SwitchControl
        name="active"
        label="Active"
        hint="An inactive room’s door shows Out of service."
      />
      {room && (
        <Button kind="caution" icon={Trash} label="Delete room" onPress={() => setStep('delete')} />
      )}
    </EditSheet>
  );
}
